import type { components } from './api';

export type ApiSchemas = components['schemas'];

export type Availability = ApiSchemas['Availability'];
export type Category = ApiSchemas['ServiceCategory'];
export type Earnings = ApiSchemas['Earnings'];
export type EarningsJob = ApiSchemas['EarningsJob'];
export type Extension = ApiSchemas['Extension'];
export type ExtensionOption = ApiSchemas['ExtensionOption'];
export type Invoice = ApiSchemas['Invoice'];
export type JobTransition = ApiSchemas['JobTransition'];
export type Message = ApiSchemas['Message'];
export type Payout = ApiSchemas['Payout'];
export type Problem = ApiSchemas['Problem'];
export type ProfileUpdate = ApiSchemas['ProfileUpdate'];
export type Route = ApiSchemas['Route'];
export type Session = ApiSchemas['Session'];
export type Ticket = ApiSchemas['Ticket'];
export type TicketDetail = ApiSchemas['TicketDetail'];
export type TicketMessage = ApiSchemas['TicketMessage'];
export type TimeRange = ApiSchemas['TimeRange'];
export type Worker = ApiSchemas['Worker'];

export type Job = ApiSchemas['Job'] & {
  /** Server time minus device time when the job was received. Add it to `Date.now()`. */
  clockOffsetMs: number;
};

export type Offer = ApiSchemas['Offer'] & {
  /** When the offer expires, on the device clock, which may differ from the server's. */
  deadlineMs: number;
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

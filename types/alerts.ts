/** The backend's push payload, also used for alerts that the phone raises itself. */
export interface AlertPayload {
  /** Identifies the event (`<type>:<record id>`), so that it alerts once however it arrives. */
  id: string;
  type:
    | 'offer'
    | 'chat_message'
    | 'extension_decision'
    | 'job_cancelled'
    | 'job_updated'
    | 'ticket_reply'
    | 'paid_time_ending'
    | 'location_stale';
  title: string;
  body: string;
  /** The record that a tap opens: an offer id, a ticket id, otherwise a job id. */
  targetId: string;
}

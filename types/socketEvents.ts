import type { ApiSchemas, Extension, Message, Problem } from './models';

export interface ServerEvents {
  'offer:new': (offer: ApiSchemas['Offer']) => void;
  'offer:taken': (event: { jobId: string }) => void;
  'job:update': (job: ApiSchemas['Job']) => void;
  'extension:update': (extension: Extension) => void;
  'chat:message': (message: Message) => void;
  'ticket:update': (event: { ticketId: string }) => void;
}

export interface ClientEvents {
  'chat:send': (
    message: Pick<Message, 'jobId' | 'clientId' | 'body'>,
    acknowledge: (reply: { message: Message } | { error: Pick<Problem, 'code'> }) => void,
  ) => void;
}

import type { Child, FC, PropsWithChildren } from 'hono/jsx';

import { formatEnumValue, formatTime } from './format.js';

interface TableProps {
  headings: string[];
  rows: Child[][];
  emptyText: string;
}

interface ThreadProps {
  /** Oldest first. */
  messages: { author: string; body: string; createdAt: string }[];
  action: string;
  label: string;
}

export const Card: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);

export const StateBadge: FC<{ state: string }> = ({ state }) => (
  <span class={`badge ${state}`}>{formatEnumValue(state)}</span>
);

export const ActionForm: FC<PropsWithChildren<{ action: string; buttonLabel: string }>> = ({
  action,
  buttonLabel,
  children,
}) => (
  <form method="post" action={action}>
    {children}
    <button>{buttonLabel}</button>
  </form>
);

export const TextField: FC<{ label: string; name: string }> = ({ label, name }) => (
  <label>
    {label}
    <input name={name} required />
  </label>
);

export const Table: FC<TableProps> = ({ headings, rows, emptyText }) => {
  if (rows.length === 0) {
    return <p class="hint">{emptyText}</p>;
  }
  return (
    <table>
      <tr>
        {headings.map((heading) => (
          <th>{heading}</th>
        ))}
      </tr>
      {rows.map((cells) => (
        <tr>
          {cells.map((cell) => (
            <td>{cell}</td>
          ))}
        </tr>
      ))}
    </table>
  );
};

export const Thread: FC<ThreadProps> = ({ messages, action, label }) => (
  <>
    {messages.map(({ author, body, createdAt }) => (
      <div>
        <small>
          {formatEnumValue(author)} · {formatTime(createdAt)}
        </small>
        <p class="message">{body}</p>
      </div>
    ))}
    <ActionForm action={action} buttonLabel="Send">
      <TextField label={label} name="body" />
    </ActionForm>
  </>
);

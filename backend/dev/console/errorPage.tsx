import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';

export const renderErrorPage: ErrorHandler = (error, context) => {
  const isRefusal = error instanceof HTTPException;
  context.status(isRefusal ? error.status : 500);
  return context.render(
    <>
      <h1>{isRefusal ? 'The request was refused' : 'The request failed'}</h1>
      <section>
        <p class="error" role="alert">
          {error.message}
        </p>
        {/* The browser's history keeps what was typed into the form. */}
        <a href="javascript:history.back()">Go back</a>
      </section>
    </>,
  );
};

import { jsxRenderer } from 'hono/jsx-renderer';

export const pageLayout = jsxRenderer(({ children }) => (
  <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Fieldhop dev console</title>
      <link rel="icon" href="data:," />
      <link rel="stylesheet" href="/console.css" />
    </head>
    <body>
      <nav>
        <strong>Fieldhop dev console</strong>
        <a href="/">Workers and jobs</a>
        <a href="/tickets">Tickets</a>
        <a href="/payouts">Payouts</a>
        <a href="">Reload</a>
      </nav>
      <main>{children}</main>
    </body>
  </html>
));

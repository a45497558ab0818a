<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Luumo development console</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 24px;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: #2c2c2c;
        background: #edf3ea;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
        gap: 24px;
      }
      h1 {
        color: #1b5e20;
      }
      ul {
        padding: 0;
        list-style: none;
      }
      ul:empty::after {
        content: 'Nothing yet.';
        color: #565e57;
      }
      li {
        margin-bottom: 8px;
        padding: 12px 16px;
        border-radius: 16px;
        background: #fafafa;
        overflow-wrap: anywhere;
      }
      strong {
        display: block;
      }
      button {
        min-height: 44px;
        margin: 8px 8px 0 0;
        padding: 0 20px;
        border: 1.5px solid #2e7d32;
        border-radius: 22px;
        font: inherit;
        color: #fff;
        background: #2e7d32;
        cursor: pointer;
      }
      button.failed {
        border-color: #c62828;
        color: #c62828;
        background: none;
      }
    </style>
  </head>
  <body>
    <h1>Luumo development console</h1>
    <main>
      <section>
        <h2>Mail and SMS</h2>
        <ul id="inbox"></ul>
      </section>
      <section>
        <h2>Payments</h2>
        <ul id="payments"></ul>
      </section>
      <section>
        <h2>Pushes</h2>
        <ul id="pushes"></ul>
      </section>
      <section>
        <h2>Sample accounts</h2>
        <p>Enter one of these addresses in the app, or any other. Its code arrives here.</p>
        <ul id="accounts"></ul>
      </section>
    </main>
    <script type="module">
      const renderedJson = new Map();

      function createItem(title, ...children) {
        const item = document.createElement('li');
        const heading = document.createElement('strong');
        heading.textContent = title;
        item.append(heading, ...children);
        return item;
      }

      function createAnswerButton(paymentId, label, result) {
        const button = document.createElement('button');
        button.textContent = label;
        button.className = result;
        button.addEventListener('click', async () => {
          await fetch(`/payments/${paymentId}`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify({ result, callbacks: 1 }),
          });
          refreshLists();
        });
        return button;
      }

      function createPaymentItem({ id, operator, payerPhone, amountXaf, status }) {
        const actions = document.createElement('div');
        if (status === 'pending') {
          actions.append(
            createAnswerButton(id, 'Approve', 'succeeded'),
            createAnswerButton(id, 'Decline', 'failed'),
          );
        }
        return createItem(`${amountXaf} XAF · ${status}`, `${operator} · ${payerPhone}`, actions);
      }

      // An unchanged list is not redrawn, so that a selected code stays selected.
      async function refreshList(name, renderItem) {
        const json = await (await fetch(`/${name}`)).text();
        if (renderedJson.get(name) === json) return;
        renderedJson.set(name, json);
        document
          .getElementById(name)
          .replaceChildren(...JSON.parse(json).slice(0, 30).map(renderItem));
      }

      function refreshLists() {
        refreshList('inbox', ({ to, text }) => createItem(to, text));
        refreshList('payments', createPaymentItem);
        refreshList('pushes', ({ title, message }) => createItem(title, message));
        refreshList('accounts', ({ email, name, purpose }) =>
          createItem(email, `${name} · ${purpose}`),
        );
      }

      refreshLists();
      setInterval(refreshLists, 1000);
    </script>
  </body>
</html>

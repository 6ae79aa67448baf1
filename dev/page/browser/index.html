<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Try Arengo</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Try Arengo</h1>
      <a href="/office/" target="_blank">Back office</a>
      <a href="/openapi.json" target="_blank">API</a>
      <button id="reset">Reset</button>
    </header>
    <main>
      <section class="phone" id="member" aria-labelledby="member-title">
        <div class="caption">
          <h2 id="member-title">Member’s phone</h2>
          <select aria-label="Sign the member’s phone in"></select>
        </div>
        <div class="device">
          <iframe name="member" title="Member’s phone"></iframe>
          <div class="pushes" role="log" aria-label="Pushes"></div>
        </div>
      </section>
      <section class="phone" id="staff" aria-labelledby="staff-title">
        <div class="caption">
          <h2 id="staff-title">Staff phone</h2>
          <select aria-label="Sign the staff phone in"></select>
        </div>
        <div class="device">
          <iframe name="staff" title="Staff phone"></iframe>
        </div>
      </section>
      <aside>
        <p id="fault" role="alert"></p>
        <section>
          <h2>Test logins</h2>
          <p id="logins"></p>
          <p class="hint">
            Password <code id="password"></code>. The staff phone’s camera sees
            any QR code on the member’s screen.
          </p>
        </section>
        <section>
          <h2>Clock</h2>
          <p id="now"></p>
          <div id="jumps"></div>
        </section>
        <section class="mailbox">
          <h2>Mailbox</h2>
          <ul id="mail"></ul>
          <p class="hint">Every e-mail that the server sends arrives here.</p>
        </section>
      </aside>
    </main>
    <dialog id="letter" aria-label="E-mail">
      <iframe title="E-mail" sandbox></iframe>
      <form method="dialog"><button>Close</button></form>
    </dialog>
  </body>
</html>

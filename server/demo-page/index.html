<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Outside world · University Staff demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <main>
      <header>
        <h1>Outside world</h1>
        <p class="hint">Play the students and the academic portal, with the app open beside this page.</p>
        <p id="connection" role="alert" hidden>The demo is not answering. Is it still running?</p>
      </header>
      <section class="hero" aria-labelledby="clock-title">
        <h2 id="clock-title" class="label">The university's clock</h2>
        <p id="now" class="figure"></p>
        <div class="controls">
          <form id="skip">
            <button value="5">+5 min</button>
            <button value="15">+15 min</button>
            <button value="120">+2 h</button>
            <button value="1440">+1 day</button>
          </form>
          <form id="set-clock">
            <label>Date and time <input name="at" type="datetime-local" required /></label>
            <button>Set the clock</button>
          </form>
        </div>
        <p role="alert" hidden></p>
      </section>
      <div class="columns">
        <section aria-labelledby="check-in-title">
          <h2 id="check-in-title">A student checks in</h2>
          <p class="hint">Start a code in the app, and type it here.</p>
          <form id="check-in">
            <label class="whole"
              >Code
              <input
                name="code"
                class="code"
                required
                autocomplete="off"
                autocapitalize="characters"
                spellcheck="false"
            /></label>
            <label>Student <input name="student" value="student" autocapitalize="off" /></label>
            <button value="one">Check in</button>
            <label>How many <input name="count" type="number" min="1" max="500" value="10" /></label>
            <button value="many" class="secondary">Send classmates</button>
          </form>
          <p role="alert" hidden></p>
          <ul id="check-ins" aria-live="polite" tabindex="0"></ul>
        </section>
        <section aria-labelledby="push-title">
          <h2 id="push-title">Alerts that students received</h2>
          <p class="hint">Use "Notify students" in a course.</p>
          <label
            >The students' app is
            <select id="push-behaviour">
              <option value="working">Working</option>
              <option value="rejecting">Failing every second student</option>
              <option value="down">Down</option>
            </select></label
          >
          <p role="alert" hidden></p>
          <ul id="push" tabindex="0"></ul>
        </section>
        <section aria-labelledby="portal-title">
          <h2 id="portal-title">What the portal received</h2>
          <p class="hint">Logbook entries, and news to confirm.</p>
          <label
            >The portal is
            <select id="portal-behaviour">
              <option value="working">Working</option>
              <option value="rejecting">Rejecting</option>
              <option value="down">Down</option>
            </select></label
          >
          <p role="alert" hidden></p>
          <ul id="portal" tabindex="0"></ul>
        </section>
      </div>
    </main>
  </body>
</html>

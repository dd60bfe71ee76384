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
      <section class="hero">
        <h1>Outside world</h1>
        <p class="label">The university's clock</p>
        <p id="now" class="figure"></p>
        <form id="skip">
          <button value="5">+5 min</button><button value="15">+15 min</button><button value="120">+2 h</button
          ><button value="1440">+1 day</button>
        </form>
        <form id="set-clock">
          <label>Date and time <input name="at" type="datetime-local" required /></label
          ><button>Set the clock</button>
        </form>
      </section>
      <p id="problem" role="alert" hidden></p>
      <section>
        <h2>A student checks in</h2>
        <form id="check-in">
          <label>Code <input name="code" required autocomplete="off" /></label
          ><label>Student <input name="student" value="student" /></label><button value="one">Check in</button
          ><label>Classmates <input name="count" type="number" min="1" max="500" value="10" /></label
          ><button value="many">Send classmates</button>
        </form>
        <ul id="check-ins" aria-live="polite"></ul>
      </section>
      <section>
        <h2>Alerts that students received</h2>
        <label
          >The students' app is
          <select id="push-behaviour">
            <option value="working">working</option>
            <option value="rejecting">failing every second student</option>
            <option value="down">down</option>
          </select></label
        >
        <ul id="push"></ul>
      </section>
      <section>
        <h2>What the portal received</h2>
        <label
          >The portal is
          <select id="portal-behaviour">
            <option value="working">working</option>
            <option value="rejecting">rejecting</option>
            <option value="down">down</option>
          </select></label
        >
        <ul id="portal"></ul>
      </section>
    </main>
  </body>
</html>

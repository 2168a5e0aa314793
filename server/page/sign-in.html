<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <title>Sign in · Photo Embroidery Converter</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/sign-in/style.css" />
    <script src="/sign-in/webauthn.js" defer></script>
    <script src="/sign-in/script.js" type="module"></script>
  </head>
  <body>
    <h1>Sign in</h1>
    <p>Photo Embroidery Converter never asks for your name or e-mail.</p>
    <p id="problem" role="alert"></p>
    <fieldset id="choices" disabled>
      <section>
        <h2>I am new here</h2>
        <button id="new-passkey" class="passkey primary" hidden>Create account with a passkey</button>
        <button id="new-code">Create account with a code</button>
      </section>
      <section>
        <h2>I have an account</h2>
        <button id="use-passkey" class="passkey" hidden>Sign in with a passkey</button>
        <form id="use-code">
          <label for="code">Sign-in code</label>
          <input
            id="code"
            required
            maxlength="100"
            autocomplete="off"
            autocapitalize="characters"
            autocorrect="off"
            spellcheck="false"
            aria-describedby="code-problem"
          />
          <p id="code-problem" role="alert"></p>
          <button>Sign in with the code</button>
        </form>
      </section>
    </fieldset>
    <a id="back" class="primary" hidden>Back to the app</a>
  </body>
</html>

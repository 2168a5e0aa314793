const { browserSupportsWebAuthn, startAuthentication, startRegistration } = window.SimpleWebAuthnBrowser;

const element = (id) => document.getElementById(id);

async function post(step, fields) {
  const response = await fetch(`/sign-in/${step}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ attemptId: window.location.hash.slice(1), ...fields }),
  }).catch(() => {
    throw new Error('The server could not be reached. Check your connection and try again');
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.message);
  return reply;
}

function returnToApp(redirectUrl) {
  // Some browsers open an app only from a tap.
  element('choices').hidden = true;
  Object.assign(element('back'), { href: redirectUrl, hidden: false });
  window.location.replace(redirectUrl);
}

async function attempt(signIn, problemId = 'problem') {
  for (const alert of document.querySelectorAll('[role=alert]')) alert.textContent = '';
  element('choices').disabled = true;
  try {
    returnToApp((await signIn()).redirectUrl);
  } catch (error) {
    const cancelled = error.name === 'NotAllowedError';
    element(problemId).textContent = cancelled ? 'No passkey was used. Try again, or use a code' : error.message;
    element('choices').disabled = false;
  }
}

// The options are fetched ahead, because Safari shows its passkey sheet only straight after a tap.
function offerChoices(options) {
  const passkeysWork = browserSupportsWebAuthn() && window.location.hostname === options.get.rpId;
  for (const button of document.querySelectorAll('.passkey')) button.hidden = !passkeysWork;
  element('new-passkey').onclick = () =>
    attempt(async () => post('new', { passkey: await startRegistration({ optionsJSON: options.create }) }));
  element('use-passkey').onclick = () =>
    attempt(async () => post('existing', { passkey: await startAuthentication({ optionsJSON: options.get }) }));
  element('new-code').onclick = () => attempt(() => post('new'));
  element('use-code').onsubmit = (event) => {
    event.preventDefault();
    attempt(() => post('existing', { code: element('code').value }), 'code-problem');
  };
  element('choices').disabled = false;
}

post('options').then(offerChoices, (error) => {
  element('problem').textContent = error.message;
});

import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Set `onRecipient` to refuse an address, or to keep the sender waiting. */
export async function startMailServer() {
  const state = { received: [], onRecipient: async (_address) => {} };
  const smtp = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => void state.onRecipient(address).then(() => done(), done),
    onData: (stream, _session, done) =>
      void buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then((mail) => done(void state.received.push(mail))),
  });
  // A sender that gives up resets its connection.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return Object.assign(state, {
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: "box@example.com" },
    lastCode: () => /\d{6}/.exec(state.received.at(-1).text)[0],
    accept: () => void (state.onRecipient = async () => {}),
    refuse() {
      state.onRecipient = async (address) => {
        throw Object.assign(new Error(`<${address}> is over quota`), { responseCode: 452 });
      };
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}

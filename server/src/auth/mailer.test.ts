import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { createSmtpMailer } from "./mailer.js";

test("the mailer delivers through the server and credentials of SMTP_URL", async context => {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username} ${password}` }),
    async onData(stream, { user, envelope }, callback) {
      deliveries.push({ user, envelope, message: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  context.after(() => smtpServer.close());

  const smtpUrl = `smtp://sender:p%40ss@127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer(smtpUrl, "Focus Routine <mail@example.com>");
  await mailer.sendMail({ to: "user@example.com", subject: "Code", text: "Your code is 123456" });

  const [{ user, envelope, message }] = deliveries;
  assert.equal(user, "sender p@ss");
  assert.equal(envelope.mailFrom.address, "mail@example.com");
  assert.deepEqual(
    envelope.rcptTo.map(({ address }) => address),
    ["user@example.com"],
  );
  assert.match(message, /Your code is 123456/);
});

import escapeHtml from "escape-html";

function renderPage(title: string, introduction: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Focus Routine</title>
    <link rel="icon" href="/assets/pip.svg">
    <link rel="stylesheet" href="/assets/page.css">
  </head>
  <body>
    <main>
      <header>
        <img src="/assets/pip.svg" alt="" width="112" height="112">
        <p class="brand">Focus Routine</p>
        <h1>${title}</h1>
        <p>${introduction}</p>
      </header>
      ${content}
    </main>
  </body>
</html>`;
}

export function renderDeletionForm(email = "", errorMessage = ""): string {
  return renderPage(
    "Delete your account",
    "It happens straight away, and can't be undone.",
    `${errorMessage && `<p class="error" role="alert">${escapeHtml(errorMessage)}</p>`}
      <section class="card">
        <h2>What gets deleted</h2>
        <ul>
          <li>Your name, email address and settings</li>
          <li>Focus sessions, insights and Pip's level</li>
          <li>Tasks, goals, routines and reminders</li>
          <li>Every photo and video in your album</li>
        </ul>
      </section>
      <form class="card" method="post">
        <label class="field">Email
          <input name="email" inputmode="email" autocapitalize="none" autocomplete="username" required value="${escapeHtml(email)}">
        </label>
        <label class="field">Password
          <input name="password" type="password" autocomplete="current-password" required>
        </label>
        <label class="confirmation">
          <input name="confirmed" type="checkbox" required>
          I understand that all my data will be gone for good.
        </label>
        <button>Delete account</button>
      </form>
      <p class="note">Want a copy first? In the app, open Me and choose Export my data.</p>`,
  );
}

export function renderDeletionResult(): string {
  return renderPage(
    "Your account is deleted",
    "All your data, photos and videos have been removed.",
    `<section class="card">
        <h2>On your phone</h2>
        <p>The app clears itself the next time you open it online. You're welcome back any time.</p>
      </section>`,
  );
}

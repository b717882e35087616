<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Delete your Speakbound account</title>
  <style>{% include "accounts/page.css" %}</style>
</head>
<body>
<header>Speakbound</header>
<main>
  {% if step == "email" %}
    <h1>Delete your account</h1>
    <p>This removes your profile, test attempts, recordings and progress within 30 days. It can’t be undone.</p>
    <form method="post" action="{{ url_for('.request_code') }}">
      <label for="email">E-mail of your account</label>
      <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required>
      {% if has_error %}<p role="alert">Enter an address like name@example.com.</p>{% endif %}
      <button>Send me a code</button>
    </form>
    <p>If you signed in with Apple and hid your address, enter the relay address shown in your Apple Account. You can also delete your account in the app, under Settings.</p>
  {% elif step == "code" %}
    <h1>Check your e-mail</h1>
    <p>If {{ email }} has an account, we’ve sent it a 6-digit code.</p>
    <form method="post" action="{{ url_for('.confirm_deletion') }}">
      <input name="email" type="hidden" value="{{ email }}">
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" pattern="[0-9]{6}" required>
      {% if has_error %}<p role="alert">That code is wrong or has expired.</p>{% endif %}
      <button class="destructive">Delete my account</button>
    </form>
    <p><a href="{{ url_for('.show_form') }}">Ask for a new code</a></p>
  {% elif step == "done" %}
    <h1>Your account is deleted</h1>
    <p>You’re signed out everywhere, and your data will be gone within 30 days. Remove the app to erase the copy on your phone.</p>
  {% elif step == "rate_limited" %}
    <h1>Too many tries</h1>
    <p>Please <a href="{{ url_for('.show_form') }}">try again</a> later.</p>
  {% endif %}
  <aside>
    <h2>Cancel your plan in the store</h2>
    <p>Deleting your account doesn’t stop payments. Cancel in <a href="https://play.google.com/store/account/subscriptions">Google Play</a> or the <a href="https://apps.apple.com/account/subscriptions">App Store</a>.</p>
  </aside>
</main>
</body>
</html>

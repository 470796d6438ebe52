<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Pitchfinch</title>
    <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'logo.svg' %}{% endfilter %}" />
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <span class="logo" aria-hidden="true">{% include "logo.svg" %}</span>
      <strong>Pitchfinch</strong>
      <nav><a href="privacy">Privacy</a><a href="terms">Terms</a></nav>
    </header>
    <main>
      <p class="label">In plain words</p>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
      <section>
        <h2>Deleting your account</h2>
        <p>
          In the app, open <strong>Profile</strong> and choose <strong>Delete account</strong>. Your
          profile, pipeline, pitches, own brands and usage counts are erased at once, and this cannot
          be undone.
        </p>
        <p>Deleting your account does not cancel a subscription. Cancel it in the App Store or Google Play.</p>
      </section>
    </main>
  </body>
</html>

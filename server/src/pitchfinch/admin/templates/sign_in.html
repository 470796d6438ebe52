{% extends "base.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% block title %}Sign in{% endblock %}
{% block body %}
<main class="standalone">
  <p class="wordmark"><img src="/admin/static/logo.svg" alt="">Pitchfinch</p>
  <form class="card editor" method="post" novalidate>
    {{ forms.csrf_input() }}
    <div>
      <p class="section-label">For curators</p>
      <h1>Sign in</h1>
    </div>
    {% if failure is defined %}
      {{ ui.banner(failure, "red") }}
    {% elif "notice" in request.session %}
      {{ ui.banner(**request.session.pop("notice")) }}
    {% endif %}
    {{ forms.text_input("email", "Email", type="email", autocomplete="username") }}
    {{ forms.text_input("password", "Password", type="password", autocomplete="current-password", value="") }}
    <button class="button primary">Sign in</button>
  </form>
  <p class="muted">Forgot your password? Whoever runs this server can reset it.</p>
</main>
{% endblock %}

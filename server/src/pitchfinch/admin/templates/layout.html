{# The shell of every signed-in page. A page sets `section` to its navigation entry. #}
{% extends "base.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/lists.html" as lists with context %}
{% import "macros/ui.html" as ui %}
{% from "macros/icons.html" import icon %}

{% block body %}
<a class="button skip-link" href="#content">Skip to content</a>
<div class="shell">
  <header class="sidebar-surface">
    <div class="sidebar">
      <a class="wordmark" href="/admin/"><img src="/admin/static/logo.svg" alt="">Pitchfinch</a>
      <nav aria-label="Main">
        {% for name in ["overview", "brands", "events", "sparks", "import"] %}
        <a href="/admin/{{ '' if loop.first else name }}" {% if name == section %}aria-current="page"{% endif %}>{{ icon(name) }}{{ name|capitalize }}</a>
        {% endfor %}
      </nav>
      <div class="account">
        <p class="muted">{{ request.state.curator_email }}</p>
        {{ forms.post_button("Sign out", "/admin/logout", "sign-out", "plain") }}
      </div>
    </div>
  </header>
  <main id="content" tabindex="-1">
    <div class="page-header">
      <div>
        <p class="section-label">{% block label %}{% endblock %}</p>
        <h1>{{ self.title() }}</h1>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </div>
    {% if "notice" in request.session %}{{ ui.banner(**request.session.pop("notice")) }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}

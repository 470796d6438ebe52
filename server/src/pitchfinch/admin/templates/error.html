{% extends "base.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ "Page not found" if status == 404 else "That didn’t work" }}{% endblock %}
{% block body %}
<main class="standalone">
  <h1 class="wordmark"><img src="/admin/static/logo.svg" alt="">Pitchfinch</h1>
  <div class="card">
    {% call ui.empty_state("alert", self.title(), message, "red") %}
      {{ ui.link_button("Go to the overview", "/admin/", variant="primary") }}
    {% endcall %}
  </div>
</main>
{% endblock %}

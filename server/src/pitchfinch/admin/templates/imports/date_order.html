{% extends "layout.html" %}
{% set section = "import" %}

{% block label %}{{ upload.filename }}{% endblock %}
{% block title %}Review import{% endblock %}
{% block actions %}{{ forms.post_button("Cancel", request.url.path ~ "/cancel") }}{% endblock %}

{% block content %}
<div class="card">
  {% call ui.empty_state("events", "Day or month first?", question, "gold") %}
    {{ ui.link_button("Day first: 03/04 is April 3", "?dateOrder=dmy") }}
    {{ ui.link_button("Month first: 03/04 is March 4", "?dateOrder=mdy") }}
  {% endcall %}
</div>
{% endblock %}

{% extends "layout.html" %}
{% set section = "events" %}

{% block label %}Launches, campaigns and news{% endblock %}
{% block title %}Events{% endblock %}
{% block actions %}{{ ui.link_button("Add event", "/admin/events/new", "add", "primary") }}{% endblock %}

{% block content %}
{% call forms.search_form("Headline or brand") %}
  {{ forms.filter_select("type", "Type", "All types", event_types) }}
  {{ forms.filter_select("period", "Date", "Any date", periods) }}
{% endcall %}
<div class="card table-card">
  {% if page.rows %}
    {{ lists.event_table(page.rows) }}
  {% elif query.q or query.type or query.period %}
    {{ lists.no_matches("events") }}
  {% else %}
    {% call ui.empty_state("events", "No events yet", "Every spark starts from an event. Add one, or import a whole list.") %}
      {{ ui.link_button("Import events", "/admin/import", "import") }}
    {% endcall %}
  {% endif %}
</div>
{{ lists.keyset_pagination(page) }}
{% endblock %}

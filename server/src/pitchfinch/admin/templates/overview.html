{% extends "layout.html" %}
{% import "macros/jobs.html" as jobs %}
{% set section = "overview" %}

{% block label %}Next sparks · Monday, {{ run_date|date }}{% endblock %}
{% block title %}Overview{% endblock %}
{% block actions %}{{ ui.link_button("Add event", "/admin/events/new", "add", "primary") }}{% endblock %}

{% block content %}
<div class="statistics">
  {{ ui.statistic(brand_counts.total(), "Active brands", "blue", "/admin/brands?status=active") }}
  {{ ui.statistic(event_count, "Events for next Monday", "green", "#qualifying-events") }}
  {{ ui.statistic(spark_count, "Sparks this week", "gold", "/admin/sparks") }}
</div>

<div class="columns">
  <section class="card">
    {% if brand_counts %}
      <h2>Brands by category</h2>
      <div class="category-bars">
        {% for category in categories %}
        <a class="tint-{{ category }}" href="/admin/brands?category={{ category }}&amp;status=active">
          {{ category|capitalize }}
          <progress aria-hidden="true" value="{{ brand_counts[category] }}" max="{{ brand_counts.values()|max }}"></progress>
          <strong>{{ brand_counts[category]|number }}</strong>
        </a>
        {% endfor %}
      </div>
    {% else %}
      {{ lists.no_brands() }}
    {% endif %}
  </section>
  {% call jobs.weekly_run_card(last_run) %}
    <div class="actions card-footer">{{ ui.link_button("Go to sparks", "/admin/sparks", "sparks") }}</div>
  {% endcall %}
</div>

<section class="card table-card" id="qualifying-events">
  <div class="card-header">
    <div>
      <h2>Events that qualify for next Monday</h2>
      <p class="muted">From 7 days before to 21 days after it. The job picks up to 10, one per brand.</p>
    </div>
  </div>
  {% if event_page.rows %}
    {{ lists.event_table(event_page.rows) }}
  {% else %}
    <p class="card-note">None yet. Add or import events in this range, or creators will get no sparks next week.</p>
  {% endif %}
</section>
{{ lists.keyset_pagination(event_page) }}
{% endblock %}

{% extends "layout.html" %}
{% import "macros/jobs.html" as jobs %}
{% from "sparks/macros.html" import spark_heading %}
{% set section = "sparks" %}

{% block label %}Week of {{ week_start|date }}{% endblock %}
{% block title %}Sparks{% endblock %}
{% block actions %}
  {% if not last_run or last_run.status != "running" %}
    {{ forms.post_button("Run the job now", "/admin/sparks/run", "sparks", "primary") }}
  {% endif %}
{% endblock %}

{% block content %}
{{ jobs.weekly_run_card(last_run) }}

<div class="card-header">
  <h2>{{ rows|length|count_of("spark") }}</h2>
  {% if previous_weeks or week_start != current_week_start %}
  <form class="actions">
    <select name="weekStart" aria-label="Week">
      <option value="">This week</option>
      {% for week in previous_weeks %}
      <option value="{{ week.week_start }}" {% if week.week_start == week_start %}selected{% endif %}>Week of {{ week.week_start|date }}</option>
      {% endfor %}
    </select>
    <button class="button">Show</button>
  </form>
  {% endif %}
</div>

<div class="columns sparks">
  {% for spark, brand, event in rows %}
  <article class="card stack spark" aria-label="{{ brand.name }}">
    {{ spark_heading(brand, event) }}
    <div class="inset">
      <p class="section-label tint-gold">Why now</p>
      <p class="prose">{{ spark.why_now }}</p>
    </div>
    <div class="actions">
      {{ forms.confirmed_button(
        "Remove", "/admin/sparks/" ~ spark.id ~ "/remove", "Remove the spark for " ~ brand.name ~ "?",
        "Creators will no longer see it, and its event will never be picked again. Run the job afterwards to fill the gap.",
      ) }}
      {{ ui.link_button("Edit text", "/admin/sparks/" ~ spark.id) }}
    </div>
  </article>
  {% else %}
  <div class="card">
    {% call ui.empty_state("sparks", "No sparks in this week", "The job makes them from events dated between 7 days ago and 21 days ahead.", "gold") %}
      {{ ui.link_button("Add event", "/admin/events/new", "add") }}
    {% endcall %}
  </div>
  {% endfor %}
</div>
{% endblock %}

{% extends "layout.html" %}
{% set section = "events" %}
{% set brand_path = "/admin/brands/" ~ brand.id %}

{% block label %}<a href="{{ brand_path }}">{{ brand.name }}</a>{% endblock %}
{% block title %}{{ "Edit event" if event else "New event" }}{% endblock %}
{% block actions %}
  {% if event %}
    {{ forms.confirmed_button(
      "Delete event", "/admin/events/" ~ event.id ~ "/delete", "Delete “" ~ event.headline ~ "”?",
      "Its sparks are deleted with it. Creators keep their pipeline entries and pitches. This can’t be undone.",
    ) }}
  {% endif %}
{% endblock %}

{% block content %}
{% call forms.editor("Save event", brand_path) %}
  {{ forms.text_input("headline", "Headline", "Creators see this as the title of the spark.") }}
  <div class="columns">
    {{ forms.select_input("type", "Type", event_types) }}
    {{ forms.text_input("event_date", "Date", type="date") }}
  </div>
  {{ forms.text_input("source_url", "Source link", "Where the brand announced it.", is_optional=true, inputmode="url") }}
{% endcall %}
{% endblock %}

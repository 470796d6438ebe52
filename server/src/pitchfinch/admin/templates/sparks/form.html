{% extends "layout.html" %}
{% from "sparks/macros.html" import spark_heading %}
{% set section = "sparks" %}

{% block label %}<a href="{{ week_path }}">Sparks</a>{% endblock %}
{% block title %}Edit spark{% endblock %}

{% block content %}
{% call forms.editor("Save spark", week_path) %}
  {{ spark_heading(brand, event) }}
  {{ forms.text_area("why_now", "Why now", "Up to " ~ max_length ~ " characters. It shows for a whole week, so avoid words like “tomorrow”.") }}
{% endcall %}
{% endblock %}

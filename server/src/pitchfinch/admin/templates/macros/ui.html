{% from "macros/icons.html" import icon %}

{% macro pill(text, tint) %}
<span class="pill tint-{{ tint }}">{{ text }}</span>
{%- endmacro %}

{% macro avatar(brand) %}
<span class="avatar tint-{{ brand.category }}" aria-hidden="true">{{ brand.name|initials }}</span>
{%- endmacro %}

{% macro brand_link(brand, subpath="") %}
<a class="identity" href="/admin/brands/{{ brand.id }}{{ subpath }}">{{ avatar(brand) }}<strong>{{ brand.name }}</strong></a>
{%- endmacro %}

{% macro brand_status(brand) %}
{% if not brand.is_active %}
  {{ pill("Inactive", "slate") }}
{% elif brand.pro_only_until and brand.pro_only_until > get_current_time() %}
  {{ pill("Pro only until " ~ brand.pro_only_until|date, "gold") }}
{% else %}
  {{ pill("Active", "green") }}
{% endif %}
{% endmacro %}

{% macro link_button(text, href, icon_name=none, variant="") %}
<a class="button {{ variant }}" href="{{ href }}">{% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ text }}</a>
{%- endmacro %}

{% macro banner(text, tint) %}
<p class="banner tint-{{ tint }}" role="{{ 'alert' if tint == 'red' else 'status' }}">
  {{ icon("success" if tint == "green" else "alert") }}<span>{{ text }}</span>
</p>
{% endmacro %}

{% macro statistic(value, label, tint, href=none, is_current=false) %}
{% set tag = "a" if href else "div" %}
<{{ tag }} class="card statistic tint-{{ tint }}" {{ {"href": href or none, "aria-current": "true" if is_current else none}|xmlattr }}>
  <strong>{{ value|number }}</strong> <span>{{ label }}</span>
</{{ tag }}>
{% endmacro %}

{# The call body holds the actions that lead out of the empty state. #}
{% macro empty_state(icon_name, title, text, tint="blue") %}
<div class="empty-state">
  <span class="avatar tint-{{ tint }}">{{ icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  <p>{{ text }}</p>
  {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{# The call body holds the rows. #}
{% macro table(headings) %}
<table>
  <thead><tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr></thead>
  <tbody>{{ caller() }}</tbody>
</table>
{% endmacro %}

{# `links` is a list of (text, href, is_current). #}
{% macro segments(label, links) %}
<nav class="segments" aria-label="{{ label }}">
  {% for text, href, is_current in links %}
  <a href="{{ href }}" {% if is_current %}aria-current="page"{% endif %}>{{ text }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro pagination(previous_href, next_href, summary="") %}
{% if previous_href or next_href %}
<nav class="pagination" aria-label="Pages">
  <span class="muted">{{ summary }}</span>
  {% if previous_href %}<a class="button" rel="prev" href="{{ previous_href }}">{{ icon("back") }}Previous</a>{% endif %}
  {% if next_href %}<a class="button" rel="next" href="{{ next_href }}">Next{{ icon("forward") }}</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

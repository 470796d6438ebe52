{# Import `with context`: the macros read `request`, `values` and `field_errors`. #}
{% from "macros/icons.html" import icon %}
{% from "macros/ui.html" import banner %}

{% macro csrf_input() %}
<input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">
{% endmacro %}

{# The call body holds the control, and receives the attributes that tie it to the label. #}
{% macro field(name, label, hint, is_optional) %}
{% set error = field_errors.get(name) %}
{% set attributes = {
  "id": name,
  "name": name,
  "required": none if is_optional else "",
  "aria-invalid": "true" if error else none,
  "aria-describedby": name ~ "-note" if error or hint else none,
  "autofocus": "" if error else none,
} %}
<div class="field">
  <label for="{{ name }}">{{ label }}{% if is_optional %} <span class="muted">(optional)</span>{% endif %}</label>
  {{ caller(attributes) }}
  {% if error or hint %}
  <p id="{{ name }}-note" class="{{ 'field-error' if error else 'muted' }}">{{ error or hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{# Other keyword arguments become attributes of the input. #}
{% macro text_input(name, label, hint=none, is_optional=false) %}
{% set extra_attributes = dict({"autocomplete": "off"}, **kwargs) %}
{% call(attributes) field(name, label, hint, is_optional) %}
<input {{ dict({"value": values.get(name) or ""}, **dict(attributes, **extra_attributes))|xmlattr }}>
{% endcall %}
{% endmacro %}

{% macro text_area(name, label, hint=none, is_optional=false) %}
{% call(attributes) field(name, label, hint, is_optional) %}
<textarea rows="4" {{ attributes|xmlattr }}>{{ values.get(name) or "" }}</textarea>
{% endcall %}
{% endmacro %}

{% macro option_list(choices, selected) %}
{% for choice in choices %}
<option value="{{ choice }}" {% if choice == selected %}selected{% endif %}>{{ choice|capitalize }}</option>
{% endfor %}
{% endmacro %}

{% macro select_input(name, label, choices) %}
{% call(attributes) field(name, label, none, false) %}
<select {{ attributes|xmlattr }}><option value="">Choose…</option>{{ option_list(choices, values.get(name)) }}</select>
{% endcall %}
{% endmacro %}

{# The call body holds the fields. The server validates, so every message has one style. #}
{% macro editor(submit_text, cancel_href) %}
<form class="card editor" method="post" novalidate data-confirm-leave="{{ 'always' if field_errors else 'changed' }}">
  {{ csrf_input() }}
  {% if field_errors %}{{ banner("Nothing was saved. Check the marked fields.", "red") }}{% endif %}
  {{ caller() }}
  <div class="actions">
    <button class="button primary">{{ submit_text }}</button>
    <a class="button" href="{{ cancel_href }}">Cancel</a>
  </div>
</form>
{% endmacro %}

{% macro post_button(text, action, icon_name=none, variant="") %}
<form method="post" action="{{ action }}">
  {{ csrf_input() }}
  <button class="button {{ variant }}">{% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ text }}</button>
</form>
{% endmacro %}

{# A button that posts to `action` only after `question` is confirmed in a dialog. #}
{% macro confirmed_button(text, action, question, consequence, variant="") %}
<button class="button danger {{ variant }}" type="button" aria-haspopup="dialog" data-opens-dialog="{{ action }}">{{ text }}</button>
<dialog id="{{ action }}" aria-label="{{ question }}">
  <h2>{{ question }}</h2>
  <p>{{ consequence }}</p>
  <div class="actions">
    <form method="dialog"><button class="button" autofocus>Cancel</button></form>
    {{ post_button(text, action, variant="primary danger") }}
  </div>
</dialog>
{% endmacro %}

{# The call body holds the filters beside the search box. #}
{% macro search_form(label) %}
<form class="filters" role="search">
  <div class="search-box">
    {{ icon("search") }}
    <input type="search" name="q" value="{{ request.query_params.get('q', '') }}" maxlength="100" placeholder="{{ label }}" aria-label="{{ label }}">
  </div>
  {% if caller is defined %}{{ caller() }}{% endif %}
  <button class="button">Search</button>
</form>
{% endmacro %}

{% macro filter_select(name, label, all_text, choices) %}
<select name="{{ name }}" aria-label="{{ label }}">
  <option value="">{{ all_text }}</option>
  {{ option_list(choices, request.query_params.get(name)) }}
</select>
{% endmacro %}

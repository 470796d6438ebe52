{% extends "layout.html" %}
{% set section = "brands" %}
{% set brand_path = "/admin/brands/" ~ brand.id %}

{% block label %}<a href="{{ brand_path }}">{{ brand.name }}</a>{% endblock %}
{% block title %}{{ "Edit contact" if contact else "New contact" }}{% endblock %}
{% block actions %}
  {% if contact %}
    {{ forms.confirmed_button(
      "Delete contact", "/admin/contacts/" ~ contact.id ~ "/delete", "Delete " ~ contact.email ~ "?",
      "Pro creators will no longer see this contact. This can’t be undone.",
    ) }}
  {% endif %}
{% endblock %}

{% block content %}
{% call forms.editor("Save contact", brand_path) %}
  {{ forms.text_input("email", "Email", "Only Pro creators see contacts.", type="email") }}
  <div class="columns">
    {{ forms.text_input("name", "Name", is_optional=true) }}
    {{ forms.text_input("role", "Role", is_optional=true) }}
  </div>
{% endcall %}
{% endblock %}

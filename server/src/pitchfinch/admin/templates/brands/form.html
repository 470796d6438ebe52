{% extends "layout.html" %}
{% set section = "brands" %}
{% set parent_path = "/admin/brands/" ~ brand.id if brand else "/admin/brands" %}

{% block label %}<a href="{{ parent_path }}">{{ brand.name if brand else "Brands" }}</a>{% endblock %}
{% block title %}{{ "Edit brand" if brand else "New brand" }}{% endblock %}

{% block content %}
{% call forms.editor("Save brand", parent_path) %}
  <div class="columns">
    {{ forms.text_input("name", "Name") }}
    {{ forms.select_input("category", "Category", categories) }}
  </div>
  {{ forms.text_input("website", "Website", "An import recognizes the brand by its website.", inputmode="url", placeholder="brand.example") }}
  {{ forms.text_area("description", "Description", "Creators read this, and their pitches draw on it.", is_optional=true) }}
  <div class="columns">
    {{ forms.text_input("open_since", "Open to creators since", type="date") }}
    {{ forms.text_input("pro_only_until", "Pro only until", "Everyone sees the brand from this day on. Clear it to open the brand now.", is_optional=true, type="date") }}
  </div>
{% endcall %}
{% endblock %}

{% extends "layout.html" %}
{% set section = "events" %}

{% block label %}New event{% endblock %}
{% block title %}Choose a brand{% endblock %}
{% block actions %}{{ ui.link_button("Cancel", "/admin/events") }}{% endblock %}

{% block content %}
{{ forms.search_form("Search brands") }}
<div class="card table-card">
  {% if page.rows %}
    {% call ui.table(["Brand", "Category", "Website", "Status"]) %}
      {% for brand, _, _ in page.rows %}
      <tr>
        <td class="main">{{ ui.brand_link(brand, "/events/new") }}</td>
        <td class="compact">{{ brand.category|capitalize }}</td>
        <td>{{ brand.website_key }}</td>
        <td>{{ ui.brand_status(brand) }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
  {% elif query.q %}
    {{ lists.no_matches("brands") }}
  {% else %}
    {{ lists.no_brands() }}
  {% endif %}
</div>
{{ lists.keyset_pagination(page) }}
{% endblock %}

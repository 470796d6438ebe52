{% extends "layout.html" %}
{% set section = "brands" %}

{% block label %}Directory{% endblock %}
{% block title %}Brands{% endblock %}
{% block actions %}
  {{ ui.link_button("Export", "/admin/export/brands.csv", "download") }}
  {{ ui.link_button("Add brand", "/admin/brands/new", "add", "primary") }}
{% endblock %}

{% block content %}
{{ lists.directory_tabs("brands") }}
{% call forms.search_form("Search brands") %}
  {{ forms.filter_select("category", "Category", "All categories", categories) }}
  {{ forms.filter_select("status", "Status", "Any status", statuses) }}
{% endcall %}
<div class="card table-card">
  {% if page.rows %}
    {% call ui.table(["Brand", "Category", "Website", "Contacts", "Events", "Status"]) %}
      {% for brand, contact_count, event_count in page.rows %}
      <tr>
        <td class="main">{{ ui.brand_link(brand) }}</td>
        <td class="compact">{{ brand.category|capitalize }}</td>
        <td>{{ brand.website_key }}</td>
        <td data-label="Contacts:">{{ contact_count }}</td>
        <td data-label="Events:">{{ event_count }}</td>
        <td>{{ ui.brand_status(brand) }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
  {% elif query.q or query.category or query.status %}
    {{ lists.no_matches("brands") }}
  {% else %}
    {{ lists.no_brands() }}
  {% endif %}
</div>
{{ lists.keyset_pagination(page) }}
{% endblock %}

{% extends "layout.html" %}
{% set section = "brands" %}

{% block label %}Directory{% endblock %}
{% block title %}Contacts{% endblock %}

{% block content %}
{{ lists.directory_tabs("contacts") }}
{{ forms.search_form("Brand, name or email") }}
<div class="card table-card">
  {% if page.rows %}
    {% call ui.table(["Email", "Name", "Role", "Brand"]) %}
      {% for contact, brand in page.rows %}
      <tr>
        <td class="main"><a href="/admin/contacts/{{ contact.id }}"><strong>{{ contact.email }}</strong></a></td>
        <td>{{ contact.name }}</td>
        <td>{{ contact.role }}</td>
        <td class="name"><a href="/admin/brands/{{ brand.id }}">{{ brand.name }}</a></td>
      </tr>
      {% endfor %}
    {% endcall %}
  {% elif query.q %}
    {{ lists.no_matches("contacts") }}
  {% else %}
    {% call ui.empty_state("contacts", "No contacts yet", "Open a brand to add its contacts, or import them with your brands.") %}
      {{ ui.link_button("Choose a brand", "/admin/brands", variant="primary") }}
    {% endcall %}
  {% endif %}
</div>
{{ lists.keyset_pagination(page) }}
{% endblock %}

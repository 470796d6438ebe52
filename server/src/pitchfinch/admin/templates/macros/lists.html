{# Import `with context`: the macros read `request`. #}
{% import "macros/ui.html" as ui %}

{% macro keyset_pagination(page) %}
{{ ui.pagination(
  page.before and build_page_href(request, before=page.before),
  page.after and build_page_href(request, after=page.after),
) }}
{% endmacro %}

{% macro no_matches(noun) %}
{% call ui.empty_state("search", "No " ~ noun ~ " match", "Try a shorter search, or clear the filters.", "slate") %}
  {{ ui.link_button("Clear filters", request.url.path) }}
{% endcall %}
{% endmacro %}

{% macro no_brands() %}
{% call ui.empty_state("brands", "No brands yet", "Import your spreadsheet, or add the first brand by hand.") %}
  {{ ui.link_button("Import a spreadsheet", "/admin/import", "import", "primary") }}
  {{ ui.link_button("Add a brand by hand", "/admin/brands/new") }}
{% endcall %}
{% endmacro %}

{% macro directory_tabs(current) %}
{{ ui.segments("Directory", [
  ("Brands", "/admin/brands", current == "brands"),
  ("Contacts", "/admin/contacts", current == "contacts"),
]) }}
{% endmacro %}

{# `rows` is a list of (event, brand). #}
{% macro event_table(rows) %}
{% call ui.table(["Headline", "Brand", "Type", "Date"]) %}
  {% for event, brand in rows %}
  <tr>
    <td class="main"><a href="/admin/events/{{ event.id }}"><strong>{{ event.headline }}</strong></a></td>
    <td class="name"><a href="/admin/brands/{{ brand.id }}">{{ brand.name }}</a>{% if not brand.is_active %} {{ ui.brand_status(brand) }}{% endif %}</td>
    <td>{{ ui.pill(event.type|capitalize, "blue") }}</td>
    <td class="compact">{{ event.event_date|date }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}

{% extends "layout.html" %}
{% import "imports/macros.html" as imports with context %}
{% set section = "import" %}
{% set change_count = plan.counts["new"] + plan.counts["updated"] %}
{# A brand with several contacts spans several rows. #}
{% set has_one_row_each = plan.kind == "events" or plan.new_brand_count == plan.counts["new"] %}

{% block label %}{{ upload.filename }} · {{ plan.rows|length|count_of("row") }}{% endblock %}
{% block title %}Review import{% endblock %}
{% block actions %}
  {{ forms.post_button("Cancel", request.url.path ~ "/cancel") }}
  <form id="apply" method="post" action="{{ request.url.path }}/apply">
    {{ forms.csrf_input() }}
    <input type="hidden" name="date_order" value="{{ query.date_order or '' }}">
    {% if change_count %}
    <button class="button primary">Import {{ change_count|count_of(plan.kind[:-1] if has_one_row_each else "row") }}</button>
    {% else %}
    <button class="button primary" disabled>Nothing to import</button>
    {% endif %}
  </form>
{% endblock %}

{% block content %}
{{ imports.status_counts(plan.counts, "Need fixing, will be skipped", is_filter=true) }}

{% if plan.unknown_columns %}
  {{ ui.banner("These columns are not recognized and will be ignored: “" ~ plan.unknown_columns|join("”, “") ~ "”", "gold") }}
{% endif %}

{% if plan.new_brand_count %}
<label class="checkbox">
  <input type="checkbox" form="apply" name="pro_only_days" value="{{ pro_only_days }}" data-persists {% if not is_directory_empty %}checked{% endif %}>
  <span>
    <strong>Show the {{ plan.new_brand_count|count_of("new brand") }} only to Pro creators for {{ pro_only_days }} days</strong><br>
    <span class="muted">A “pro only until” date in the file takes precedence.</span>
  </span>
</label>
{% endif %}

{% set rows = plan.rows|selectattr("status", "eq", query.status)|list if query.status else plan.rows %}
{% if rows %}
  {{ imports.row_table(plan.display_columns, rows) }}
{% else %}
  <div class="card">
    {% call ui.empty_state("search", "No such rows", "No row of this file has that result.", "slate") %}
      {{ ui.link_button("Show all rows", build_page_href(request, status="")) }}
    {% endcall %}
  </div>
{% endif %}
{% endblock %}

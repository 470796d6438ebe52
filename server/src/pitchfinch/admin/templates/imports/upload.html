{% extends "layout.html" %}
{% import "macros/jobs.html" as jobs %}
{% set section = "import" %}
{% set size_limit = limits.MAX_FILE_BYTES // limits.MEGABYTE ~ " MB" %}

{% macro upload_form(kind, required_columns, optional_columns) %}
<form class="card stack" method="post" action="/admin/import/{{ kind }}" enctype="multipart/form-data" aria-label="Import {{ kind }}">
  {{ forms.csrf_input() }}
  <div class="identity"><span class="avatar tint-blue">{{ icon(kind) }}</span><h2>{{ kind|capitalize }}</h2></div>
  <dl class="stack">
    <div><dt class="section-label">Required columns</dt><dd class="prose">{{ required_columns }}</dd></div>
    <div><dt class="section-label">Optional columns</dt><dd class="prose">{{ optional_columns }}</dd></div>
  </dl>
  <div class="card-footer">
    {% call(attributes) forms.field(kind, kind|capitalize ~ " file", "CSV or XLSX, up to " ~ size_limit ~ " and " ~ limits.MAX_ROW_COUNT|count_of("row") ~ ".", false) %}
    <input type="file" {{ dict(attributes, name="file")|xmlattr }} accept=".csv,.tsv,.txt,.xlsx" data-max-bytes="{{ limits.MAX_FILE_BYTES }}" data-too-large-message="The file is larger than {{ size_limit }}.">
    {% endcall %}
  </div>
  <div class="actions">
    <button class="button primary">Review {{ kind }}</button>
    {{ ui.link_button("Template", "/admin/import/templates/" ~ kind ~ ".csv", "download") }}
  </div>
</form>
{% endmacro %}

{% block label %}Nothing changes until you confirm{% endblock %}
{% block title %}Import{% endblock %}
{% block actions %}{{ ui.link_button("Export brands", "/admin/export/brands.csv", "download") }}{% endblock %}

{% block content %}
<div class="columns">
  {{ upload_form("brands", "Name, category, website", "Description, open since, pro only until, active, contact name, contact role, contact email") }}
  {{ upload_form("events", "Brand (name or website), type, headline, date", "Source URL") }}
</div>

{% if runs %}
<section class="card table-card">
  <div class="card-header"><h2>Recent imports</h2></div>
  {% call ui.table(["File", "Started", "Rows", "Result"]) %}
    {% for run in runs %}
    <tr>
      <td class="main"><a href="/admin/import/runs/{{ run.id }}"><strong>{{ run.result and run.result.filename or "Import" }}</strong></a></td>
      <td class="compact">{{ run.started_at|time }}</td>
      <td>{% if run.result %}{{ run.result.counts.new|number }} new, {{ run.result.counts.updated|number }} updated, {{ run.result.counts.invalid|number }} skipped{% endif %}</td>
      <td>{{ jobs.status_pill(run) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
</section>
{% endif %}
{% endblock %}

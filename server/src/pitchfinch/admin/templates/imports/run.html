{% extends "layout.html" %}
{% import "imports/macros.html" as imports with context %}
{% import "macros/jobs.html" as jobs %}
{% set section = "import" %}

{% block label %}{% if run.result %}{{ run.result.filename }} · {% endif %}{{ run.started_at|time }}{% endblock %}
{% block title %}{{ {"running": "Importing", "succeeded": "Import finished", "failed": "Import failed"}[run.status] }}{% endblock %}
{% block actions %}
  {% if run.result %}
    {{ ui.link_button("Import another file", "/admin/import") }}
    {{ ui.link_button("View " ~ run.result.kind, "/admin/" ~ run.result.kind, variant="primary") }}
  {% endif %}
{% endblock %}

{% block content %}
{% if run.status == "running" %}
  <div class="card stack">
    <h2>Saving your rows</h2>
    {{ jobs.live_progress(run, "Reading the file…") }}
    <p class="muted">You can leave this page. The rows are saved all together or not at all.</p>
  </div>
{% elif run.result %}
  {{ imports.status_counts(run.result.counts, "Skipped") }}
  {% if run.result.invalid_rows %}
    {{ ui.banner("The rows below were skipped. Fix them in your file and import it again. Rows that are already saved stay as they are.", "gold") }}
    {{ imports.row_table(run.result.display_columns, run.result.invalid_rows) }}
  {% else %}
    {{ ui.banner("Every row was read, and the changes are live in the app.", "green") }}
  {% endif %}
{% else %}
  <div class="card">
    {% call ui.empty_state("alert", "The file was not imported", run.errors|join(" ") ~ " It is safe to import the file again.", "red") %}
      {{ ui.link_button("Upload it again", "/admin/import", variant="primary") }}
    {% endcall %}
  </div>
{% endif %}
{% endblock %}

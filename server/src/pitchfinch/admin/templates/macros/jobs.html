{% import "macros/ui.html" as ui %}

{% macro status_pill(run) %}
{{ {
  "running": ui.pill("Running", "blue"),
  "succeeded": ui.pill("Finished", "green"),
  "failed": ui.pill("Finished with errors" if run.result else "Failed", "red"),
}[run.status] }}
{% endmacro %}

{% macro live_progress(run, caption) %}
<div class="stack" data-progress-path="/admin/runs/{{ run.id }}/progress">
  <progress class="tint-blue" aria-label="Progress" value="{{ run.done_count }}" max="{{ run.total_count or 1 }}"></progress>
  <p class="prose" role="status">{{ caption }}</p>
</div>
<script type="module" src="/admin/static/job-progress.js"></script>
{% endmacro %}

{% macro error_list(run) %}
{% if run.errors %}
<ul class="error-list" aria-label="Errors">
  {% for error in run.errors %}<li>{{ error }}</li>{% endfor %}
</ul>
{% endif %}
{% endmacro %}

{# The call body follows the outcome. #}
{% macro weekly_run_card(run) %}
<section class="card stack" aria-labelledby="weekly-job">
  <div class="card-header">
    <h2 id="weekly-job">Weekly job</h2>
    {{ status_pill(run) if run else ui.pill("Not run yet", "slate") }}
  </div>
  <dl class="details inset">
    <div><dt class="section-label">Schedule</dt><dd>Mondays, 06:00 UTC</dd></div>
    {% if run %}<div><dt class="section-label">Last started</dt><dd>{{ run.started_at|time }}</dd></div>{% endif %}
  </dl>
  {% if not run %}
    <p class="prose">The job picks events and writes why now is the time to pitch each brand.</p>
  {% elif run.status == "running" %}
    {{ live_progress(run, "Choosing events…") }}
  {% elif run.result and run.total_count %}
    <p class="prose">Added {{ run.result.created_count|count_of("spark") }}.{% if run.errors %} Run the job again to retry the rest.{% endif %}</p>
  {% elif run.result %}
    <p class="prose">Nothing to add: the week was full, or no other event qualified.</p>
  {% endif %}
  {% if run %}{{ error_list(run) }}{% endif %}
  {% if caller is defined %}{{ caller() }}{% endif %}
</section>
{% endmacro %}

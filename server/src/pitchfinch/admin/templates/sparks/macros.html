{% import "macros/ui.html" as ui %}

{% macro spark_heading(brand, event) %}
<div class="card-header">
  {{ ui.brand_link(brand) }}
  {{ ui.pill(event.type|capitalize ~ " · " ~ event.event_date|date, "blue") }}
</div>
<h2>{{ event.headline }}</h2>
{% endmacro %}

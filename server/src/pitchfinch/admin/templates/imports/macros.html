{# Import `with context`: the macros read `request` and `query`. #}
{% import "macros/ui.html" as ui %}

{% set page_size = 100 %}
{% set styles = {
  "new": ("New", "green"),
  "updated": ("Updated", "blue"),
  "unchanged": ("Unchanged", "slate"),
  "invalid": ("Needs fixing", "red"),
} %}

{# With `is_filter`, each count links to its rows, and the selected one back to all rows. #}
{% macro status_counts(counts, invalid_label, is_filter=false) %}
<div class="statistics">
  {% for status, (label, tint) in styles.items() %}
    {% set is_current = is_filter and status == query.status %}
    {% set href = is_filter and build_page_href(request, status="" if is_current else status) %}
    {{ ui.statistic(counts[status], invalid_label if status == "invalid" else label, tint, href, is_current) }}
  {% endfor %}
</div>
{% endmacro %}

{% macro row_table(columns, rows) %}
{% set page = [query.page, (rows|length - 1) // page_size + 1]|min %}
{% set start = (page - 1) * page_size %}
{% set end = [start + page_size, rows|length]|min %}
<div class="card table-card">
  {% call ui.table(["Row"] + columns|list + ["Result", "Details"]) %}
    {% for row in rows[start:end] %}
    <tr>
      <td class="muted compact" data-label="Row">{{ row.row_number }}</td>
      <td class="main name"><strong>{{ row.display_values[0]|truncate(100) }}</strong></td>
      {% for value in row.display_values[1:] %}<td {% if value|length < 24 %}class="compact"{% endif %}>{{ value|truncate(100) }}</td>{% endfor %}
      <td>{{ ui.pill(*styles[row.status]) }}</td>
      <td>{{ row.detail }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
</div>
{{ ui.pagination(
  start > 0 and build_page_href(request, page=page - 1),
  end < rows|length and build_page_href(request, page=page + 1),
  (start + 1)|number ~ "–" ~ end|number ~ " of " ~ rows|length|count_of("row"),
) }}
{% endmacro %}

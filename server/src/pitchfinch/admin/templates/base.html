<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Pitchfinch</title>
  <link rel="icon" href="/admin/static/logo.svg">
  {% for name in ["tokens", "layout", "controls", "components", "tables"] %}
  <link rel="stylesheet" href="/admin/static/{{ name }}.css">
  {% endfor %}
  <script type="module" src="/admin/static/forms.js"></script>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>

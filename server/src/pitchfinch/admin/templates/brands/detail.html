{% extends "layout.html" %}
{% set section = "brands" %}
{% set path = "/admin/brands/" ~ brand.id %}

{% block label %}<a href="/admin/brands">Brands</a> · {{ brand.category }}{% endblock %}
{% block title %}{{ brand.name }}{% endblock %}
{% block actions %}
  {% if brand.is_active %}
    {{ forms.confirmed_button(
      "Deactivate", path ~ "/deactivate", "Deactivate " ~ brand.name ~ "?",
      "Creators will no longer find this brand or its sparks. Their pipeline entries and pitches stay. You can activate it again at any time.",
    ) }}
  {% else %}
    {{ forms.post_button("Activate", path ~ "/activate") }}
  {% endif %}
  {{ ui.link_button("Edit brand", path ~ "/edit", variant="primary") }}
{% endblock %}

{% block content %}
<section class="card stack" aria-label="Details">
  <div class="identity">
    {{ ui.avatar(brand) }}
    <p class="prose">{{ brand.description or "No description yet. Pitches are more specific with one." }}</p>
  </div>
  <dl class="details inset">
    <div><dt class="section-label">Status</dt><dd>{{ ui.brand_status(brand) }}</dd></div>
    <div><dt class="section-label">Website</dt><dd><a href="{{ brand.website }}" target="_blank" rel="noopener">{{ brand.website_key }}</a></dd></div>
    <div><dt class="section-label">Open since</dt><dd>{{ brand.open_since|date }}</dd></div>
    <div><dt class="section-label">Added</dt><dd>{{ brand.added_at|date }}</dd></div>
  </dl>
</section>

<section class="card table-card">
  <div class="card-header"><h2>Contacts</h2>{{ ui.link_button("Add contact", path ~ "/contacts/new", "add") }}</div>
  {% if contacts %}
    {% call ui.table(["Email", "Name", "Role"]) %}
      {% for contact in contacts %}
      <tr>
        <td class="main"><a href="/admin/contacts/{{ contact.id }}"><strong>{{ contact.email }}</strong></a></td>
        <td>{{ contact.name }}</td>
        <td>{{ contact.role }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    <p class="card-note">No contacts yet. Add one so that Pro creators know whom to write to.</p>
  {% endif %}
</section>

<section class="card table-card">
  <div class="card-header"><h2>Events</h2>{{ ui.link_button("Add event", path ~ "/events/new", "add") }}</div>
  {% if events %}
    {% call ui.table(["Headline", "Type", "Date", "Source"]) %}
      {% for event in events %}
      <tr>
        <td class="main"><a href="/admin/events/{{ event.id }}"><strong>{{ event.headline }}</strong></a></td>
        <td>{{ ui.pill(event.type|capitalize, "blue") }}</td>
        <td class="compact">{{ event.event_date|date }}</td>
        <td>{% if event.source_url %}<a href="{{ event.source_url }}" target="_blank" rel="noopener">{{ event.source_url|website_key|truncate(40, true, "…") }}</a>{% endif %}</td>
      </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    <p class="card-note">No events yet. Add a launch, a campaign or news, and it can become a spark.</p>
  {% endif %}
</section>
{% endblock %}

{% extends "layout.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block content %}
<p>Pitchfinch keeps what it needs to write your pitches and track your deals. It shows no ads and has no trackers.</p>
<section>
  <h2>What we store</h2>
  <ul>
    <li><strong>Your account:</strong> the id that Google gives us when you sign in. We do not keep your email address or see your password.</li>
    <li><strong>Your profile:</strong> name, niches, platforms, handles, follower counts, engagement rate, bio, portfolio link and app preferences.</li>
    <li><strong>Your work:</strong> pitches, brands you added, and your pipeline with its notes, deal values and history. Other creators and our curators cannot see these in Pitchfinch.</li>
    <li><strong>Your plan:</strong> whether you have Pro, and how many pitches you have generated.</li>
    <li><strong>Server logs:</strong> the time, network address and web address of each request, brand searches included. They hold none of your pitches or notes.</li>
  </ul>
</section>
<section>
  <h2>What goes to the AI provider</h2>
  <p>When you generate a pitch, we send our AI provider:</p>
  <ul>
    <li>your name, niches, follower counts, engagement rate and bio;</li>
    <li>the brand’s name, category, description and news;</li>
    <li>your angle and tone;</li>
    <li>your earlier pitch to that brand, with its signature and your edits, if there is one.</li>
  </ul>
  <p>Brand contacts, pipeline notes, deal values and your Google id are never sent.</p>
</section>
<section>
  <h2>What stays on your phone</h2>
  <p>
    The app keeps your drafts and a copy of your lists so that it works offline. Signing out clears
    them. Win graphics are made on your phone, and emails are sent by your own mail app.
  </p>
  <p>The app asks for notifications only when you turn on weekly Sparks, and to add to your photos only when you save a graphic.</p>
</section>
{% endblock %}

{% extends "layout.html" %}
{% block title %}Terms of Use{% endblock %}
{% block content %}
<p>Pitchfinch helps you find brands, write to them and track what happens. By using it, you accept these terms.</p>
<section>
  <h2>Your pitches</h2>
  <p>
    Pitches and Sparks are written by AI and can be wrong. Read each pitch before you send it: you
    are the sender, and you are responsible for what it says. Your pitches and notes are yours.
  </p>
  <p>To write a pitch, we send your profile and the brand’s details to our AI provider. The Privacy Policy lists what is sent and what we store.</p>
</section>
<section>
  <h2>Brands and contacts</h2>
  <p>A listing does not mean that a brand endorses Pitchfinch or will reply. Any deal is between you and the brand.</p>
  <p>Use contacts only for your own outreach. Do not resell them, send bulk mail, misstate your audience or collect the directory with scripts.</p>
</section>
<section>
  <h2>Free and Pro</h2>
  <p>
    The free plan includes {{ free_generation_limit }} generations each calendar month (UTC).
    Regenerating or writing a follow-up uses one. A generation that fails is not counted.
  </p>
  <p>
    Pro adds unlimited generations, brand contacts and early access to new brands. An hourly limit
    guards against scripts. A subscription bought in the App Store or Google Play renews until you
    cancel it there, and the store handles payments and refunds.
  </p>
</section>
{% endblock %}

{% extends "layout.html" %}
{% from "icons.html" import render_icon %}

{% block title %}We couldn’t find that place{% endblock %}
{% block eyebrow %}Shared link{% endblock %}

{% block content %}
  <section class="card">
    <div class="level">
      {{ render_icon("map-marker-question-outline") }}
      <p>The link may have been cut short. Ask for it again, or search for the place in the app.</p>
    </div>
  </section>
  <a class="button" href="crumbwise://">Open Crumbwise</a>
{% endblock %}

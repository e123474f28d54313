<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Crumbwise</title>
    {% block metadata %}{% endblock %}
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='theme.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}">
  </head>
  <body class="{% block tone %}{% endblock %}">
    <header class="brand">
      <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="36" height="36">
      Crumbwise
    </header>
    <main>
      <div class="title">
        <p class="eyebrow">{% block eyebrow %}{% endblock %}</p>
        <h1><bdi>{{ self.title() }}</bdi></h1>
        <p class="muted">{% block summary %}{% endblock %}</p>
      </div>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav>
        <a href="{{ url_for('pages.show_privacy') }}">Privacy</a>
        <a href="{{ url_for('pages.show_terms') }}">Terms</a>
        <a href="{{ url_for('pages.show_deletion_guide') }}">Delete account</a>
        <a href="mailto:{{ config.SUPPORT_EMAIL }}">Contact</a>
      </nav>
      {% block credit %}{% endblock %}
    </footer>
  </body>
</html>

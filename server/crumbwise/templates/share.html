{% extends "layout.html" %}
{% from "icons.html" import render_icon %}

{% set levels = {
  "dedicated": ("Dedicated Gluten-Free", "barley-off"),
  "well_prepared": ("Well Prepared", "chef-hat"),
  "some_safeguards": ("Some Safeguards", "circle-half-full"),
  "higher_risk": ("Higher Risk", "alert"),
  "unknown": ("Not enough information", "help"),
} %}
{% set practice_names = {
  "fully_gf_venue": "Whole venue gluten-free",
  "dedicated_fryer": "Dedicated fryer",
  "separate_prep": "Separate prep area",
  "cross_contact_controls": "Cross-contact controls",
  "menu_accurate": "Menu was accurate",
  "gf_options": "Gluten-free options",
} %}
{% set caution_texts = {
  "significant_reaction": "Significant reaction reported in the last six months",
  "no_gf_options": "Reported to have no gluten-free options",
  "no_cross_contact_controls": "Reported to have no cross-contact controls",
} %}
{% set category_names = {"cafe": "Café", "other": "Place to eat"} %}

{% macro format_count(count, noun) %}{{ count }} {{ noun }}{{ "s" if count != 1 }}{% endmacro %}

{% block title %}{{ venue.name }}{% endblock %}

{# Chat apps cache a link's preview, so it names no guidance that could go out of date. #}
{% block metadata %}
  <meta property="og:site_name" content="Crumbwise">
  <meta property="og:title" content="{{ venue.name }}">
  <meta property="og:description" content="See what diners report about how this kitchen handles gluten.">
{% endblock %}

{% block tone %}{{ venue.guidance }}{% endblock %}

{% block eyebrow %}
  {{ ([category_names.get(venue.category, venue.category)] + venue.cuisines[:2]) | join(" · ") | replace("_", " ") }}
{% endblock %}

{% block summary %}<bdi>{{ venue.address }}</bdi>{% endblock %}

{% block content %}
  {% if venue.closed_at %}
    <p class="notice caution">{{ render_icon("store-off-outline") }}Permanently closed</p>
  {% endif %}

  {% set level_name, level_icon = levels[venue.guidance] %}
  <section class="card">
    <div class="level">
      {{ render_icon(level_icon) }}
      <div>
        <h2>{{ level_name }}</h2>
        <p class="muted">
          {% if venue.report_count %}
            {{ format_count(venue.report_count, "report") }} from {{ format_count(venue.contributor_count, "diner") }}
          {% else %}
            No recent reports
          {% endif %}
          {% if venue.under_review_count %}· {{ venue.under_review_count }} under review{% endif %}
        </p>
      </div>
    </div>
    {% for caution in venue.cautions %}
      <p class="notice caution">{{ render_icon("alert-circle-outline") }}{{ caution_texts[caution.kind] }}</p>
    {% endfor %}
  </section>

  <p class="notice">
    {{ render_icon("information-outline") }}
    Reported by diners, not certified or medical advice. Kitchens change, so always confirm with staff.
  </p>

  <a class="button" href="crumbwise://venues/{{ venue.id }}">Open in Crumbwise</a>

  {% if answered_tallies %}
    <section class="card">
      <h2>What diners reported</h2>
      {% for name, label in practice_names.items() if name in answered_tallies %}
        {% set tally = answered_tallies[name] %}
        <div class="tally">
          <strong>{{ label }}</strong>
          <span class="muted">{{ tally.yes }} yes · {{ tally.no }} no</span>
          <svg viewBox="0 0 {{ tally.yes + tally.no }} 1" preserveAspectRatio="none" aria-hidden="true">
            <rect width="{{ tally.yes }}" height="1"/>
          </svg>
        </div>
      {% endfor %}
    </section>
  {% endif %}
{% endblock %}

{% block credit %}
  {% if venue.osm_id %}
    <p>Venue details © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors</p>
  {% endif %}
{% endblock %}

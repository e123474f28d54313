{% extends "layout.html" %}
{% from "icons.html" import render_icon %}

{% block title %}Delete your account{% endblock %}
{% block eyebrow %}Your data{% endblock %}
{% block summary %}It takes effect at once and can’t be undone.{% endblock %}

{% block content %}
  <section class="card">
    <h2>In the app</h2>
    <ol>
      <li>Open <strong>Profile</strong> and sign in.</li>
      <li>Tap <strong>Delete account</strong>.</li>
      <li>Choose whether to delete your reports too, then confirm.</li>
    </ol>
    <p class="muted">
      No longer have the app? Write to
      <a href="mailto:{{ config.SUPPORT_EMAIL }}">{{ config.SUPPORT_EMAIL }}</a> from the address you
      sign in with, and we’ll delete the account for you.
    </p>
  </section>

  <p class="notice">
    {{ render_icon("information-outline") }}
    Deleting your account doesn’t cancel Supporter. Your app store keeps billing you until you cancel
    it there.
  </p>

  <section class="card">
    <h2>What is erased</h2>
    <ul>
      <li>Your email address, display name and sessions.</li>
      <li>Your favourites, lists and blocks.</li>
      <li>The words you wrote in reports and corrections.</li>
      <li>Your reports altogether, if you choose.</li>
    </ul>
  </section>

  <section class="card">
    <h2>What stays, with no link to you</h2>
    <ul>
      <li>Your reports’ dates, answers and reactions, unless you chose to delete them.</li>
      <li>The venues you added, your flags, the venue details you proposed and moderation records.</li>
      <li>
        The store’s reference and dates for a subscription, so that you can restore it on a new
        account.
      </li>
    </ul>
  </section>
{% endblock %}

{% extends "layout.html" %}
{% from "icons.html" import render_icon %}

{% block title %}Terms of use{% endblock %}
{% block eyebrow %}The ground rules{% endblock %}
{% block summary %}By using Crumbwise, you agree to these terms.{% endblock %}

{% block content %}
  <p class="notice">
    {{ render_icon("information-outline") }}
    Crumbwise does not certify venues and gives no medical advice or guarantees. Always confirm with
    staff before you order.
  </p>

  <section class="card">
    <h2>What the guidance is</h2>
    <p>
      A venue’s level is worked out from what diners have reported in the last two years. We don’t
      inspect kitchens or check reports, and no venue can pay for a level. Reports can be mistaken,
      and menus, staff and practices change. What you eat remains your decision.
    </p>
  </section>

  <section class="card">
    <h2>What you share</h2>
    <ul>
      <li>Describe only your own visits, honestly. Other diners’ health depends on it.</li>
      <li>Don’t report on a venue that you own, work for or compete with.</li>
      <li>Abuse, harassment, spam and other people’s personal details are not tolerated.</li>
      <li>
        Your words stay yours. You let us show them, use your answers for guidance, and share the
        venue details and guidance that result.
      </li>
    </ul>
  </section>

  <section class="card">
    <h2>Moderation</h2>
    <p>
      You can flag an experience or block its author. An experience with three flags is taken out of
      view until a moderator reviews it. Moderators can hide experiences, correct venues and suspend
      accounts that break these terms. If you think a decision is wrong, write to us.
    </p>
  </section>

  <section class="card">
    <h2>Supporter</h2>
    <ul>
      <li>Venue information, experiences, search and the assistant are always free.</li>
      <li>Supporter adds unlimited lists, list icons and Keep offline.</li>
      <li>
        Your app store shows the price and period, takes the payment and handles refunds. The
        subscription renews until you cancel it there.
      </li>
      <li>If it ends, you keep the lists you have.</li>
    </ul>
  </section>

  <section class="card">
    <h2>The service</h2>
    <p>
      Crumbwise is provided as it is, and may change or be unavailable at times. Nothing here limits
      the rights that the law gives you. You can
      <a href="{{ url_for('pages.show_deletion_guide') }}">delete your account</a> whenever you like.
      Questions go to <a href="mailto:{{ config.SUPPORT_EMAIL }}">{{ config.SUPPORT_EMAIL }}</a>.
    </p>
  </section>
{% endblock %}

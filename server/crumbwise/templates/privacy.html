{% extends "layout.html" %}

{% block title %}Privacy{% endblock %}
{% block eyebrow %}Your data{% endblock %}
{% block summary %}
  You can look for places to eat without an account. Crumbwise has no adverts, no analytics and no
  trackers, and these pages set no cookies.
{% endblock %}

{% block content %}
  <section class="card">
    <h2>What everyone can see</h2>
    <dl>
      <dt>Experiences you share</dt>
      <dd>
        The venue, the date of your visit, the meal, what you ordered, your answers and your comment,
        with your display name and your account’s random identifier.
      </dd>
      <dt>Reactions</dt>
      <dd>
        A reaction is information about your health. It is optional, and public if you give it.
      </dd>
      <dt>Venues you add</dt>
      <dd>Their details and position, with your account’s random identifier.</dd>
    </dl>
  </section>

  <section class="card">
    <h2>What we store privately</h2>
    <dl>
      <dt>Your account</dt>
      <dd>
        Your email address, your role, when you joined, when you accepted the disclaimer, and whether
        a moderator has suspended you. Other diners and moderators never see your address.
      </dd>
      <dt>Signing in</dt>
      <dd>
        A keyed hash of your latest code, which works for 10 minutes, and a session for each
        signed-in phone, which lasts 30 days.
      </dd>
      <dt>Lists and blocks</dt>
      <dd>Your favourites, your lists and the contributors you block.</dd>
      <dt>Flags and corrections</dt>
      <dd>
        The experiences you flag and why, the corrections you suggest, and what moderators decided.
        Moderators see them without your name.
      </dd>
      <dt>Deleted experiences</dt>
      <dd>
        Their answers and words are erased at once. The venue, date, meal and moderation status stay
        with your account, unseen by others, until you delete it.
      </dd>
      <dt>Supporter</dt>
      <dd>
        Which store you subscribed in, its reference for the subscription, and its dates. We never
        see your payment details.
      </dd>
    </dl>
  </section>

  <section class="card">
    <h2>What we use without keeping</h2>
    <dl>
      <dt>Your location and searches</dt>
      <dd>
        The app sends them to find nearby venues and draw the map. They are not stored or logged.
      </dd>
      <dt>Your network address</dt>
      <dd>It is counted for up to a day to limit repeated requests, and is not logged.</dd>
      <dt>Questions for venues</dt>
      <dd>The assistant drafts them from the topics you pick, and the server keeps none of it.</dd>
    </dl>
  </section>

  <section class="card">
    <h2>On your phone</h2>
    <p>
      The app keeps your settings, your session, your last position, your lists, places you viewed
      or searched for and
      anything still waiting to be sent, so that it works without a signal.
    </p>
  </section>

  <section class="card">
    <h2>Who else receives data</h2>
    <ul>
      <li>Our mail provider receives your address to deliver sign-in codes.</li>
      <li>
        If you subscribe, Apple or Google receives your account’s random identifier with the
        purchase.
      </li>
    </ul>
  </section>

  <section class="card">
    <h2>Your choices</h2>
    <p>
      In Profile you can change your name, edit or delete your experiences and
      <a href="{{ url_for('pages.show_deletion_guide') }}">delete your account</a>. For a copy of your
      data or any question, write to
      <a href="mailto:{{ config.SUPPORT_EMAIL }}">{{ config.SUPPORT_EMAIL }}</a>.
    </p>
  </section>
{% endblock %}

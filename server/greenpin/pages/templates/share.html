{% extends "layout.html" %}
{% from "macros.html" import render_icon %}

{% set coordinates = "%.5f, %.5f" | format(dump.lat, dump.lng) %}
{% set title = dump.place_name or coordinates %}
{% set events = dump.events | reverse | list %}
{# The gallery loads full-size photos, so older ones appear only as thumbnails in the history. #}
{% set gallery_events = (events | selectattr("photos") | list)[:3] %}
{% set gallery_photos = gallery_events | sum(attribute="photos", start=[]) %}
{% set event_styles = {"created": "reported", "update": "update", "cleaned": "cleaned"} %}

{% macro render_date(timestamp) -%}
<time datetime="{{ timestamp.isoformat(timespec="seconds") }}">{{ format_date(timestamp, locale=locale) }}</time>
{%- endmacro %}

{% block title %}{{ title }}{% endblock %}

{% block head %}
  {% set description -%}
    {{ texts.statuses[dump.status] }} · {{ texts.sizes[dump.size] }}
    {%- for waste_type in dump.types %} · {{ texts.types[waste_type] }}{% endfor %}
  {%- endset %}
  <link rel="stylesheet" href="{{ base_path }}/static/share.css">
  <meta name="robots" content="noindex">
  <meta name="description" content="{{ description }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Greenpin">
  <meta property="og:title" content="{{ texts.share.illegal_dump }} · {{ title }}">
  <meta property="og:description" content="{{ description }}">
  <meta property="og:url" content="{{ public_url }}{{ build_share_url(dump.id) }}">
  {% if gallery_photos %}
  <meta property="og:image" content="{{ public_url }}{{ gallery_photos[0].url }}">
  <meta property="og:image:width" content="{{ gallery_photos[0].width }}">
  <meta property="og:image:height" content="{{ gallery_photos[0].height }}">
  <meta name="twitter:card" content="summary_large_image">
  {% endif %}
{% endblock %}

{% block content %}
<article class="dump container">
  {% if gallery_photos %}
  <div class="gallery">
    {% for event in gallery_events %}
    {% for photo in event.photos %}
    {% set photo_number = gallery_photos.index(photo) + 1 %}
    <a href="{{ base_path }}{{ photo.url }}">
      <img src="{{ base_path }}{{ photo.url }}" alt="{{ texts.share.photo }}" width="{{ photo.width }}" height="{{ photo.height }}"{% if photo_number > 1 %} loading="lazy"{% endif %}>
      <span class="photo-caption">{{ texts.event_kinds[event.kind] }} {{ render_date(event.created_at) }}</span>
      {% if gallery_photos | length > 1 %}
      <span class="photo-number">{{ photo_number }} / {{ gallery_photos | length }}</span>
      {% endif %}
    </a>
    {% endfor %}
    {% endfor %}
  </div>
  {% endif %}

  <section class="overview">
    <p class="status-row">
      <span class="label">{{ texts.share.illegal_dump }}</span>
      <span class="chip {{ dump.status }}">{{ render_icon(dump.status) }}{{ texts.statuses[dump.status] }}</span>
    </p>
    <h1 dir="auto">{{ title }}</h1>
    <ul class="chips">
      <li class="chip">{{ render_icon(dump.size) }}{{ texts.sizes[dump.size] }}</li>
      {% for waste_type in dump.types %}
      <li class="chip {{ waste_type }}">{{ render_icon(waste_type) }}{{ texts.types[waste_type] }}</li>
      {% endfor %}
    </ul>
    {% if dump.note %}
    <p class="note" dir="auto">{{ dump.note }}</p>
    {% endif %}
    {% if "hazardous" in dump.types and dump.status == "reported" %}
    <p class="notice hazardous">{{ render_icon("hazardous") }}{{ texts.share.hazard_warning }}</p>
    {% endif %}
    <a class="button primary" href="greenpin://dumps/{{ dump.id }}">{{ render_icon("phone") }}{{ texts.share.open_in_app }}</a>
    {% set position = "%.7f,%.7f" | format(dump.lat, dump.lng) %}
    {# Android's map apps draw a marker only for the q parameter. #}
    <a class="button" href="geo:{{ position }}?q={{ position }}">{{ render_icon("map") }}{{ texts.share.open_in_maps }}</a>
    <dl class="facts card">
      <div><dt>{{ texts.share.coordinates }}</dt><dd class="coordinates">{{ coordinates }}</dd></div>
      {% if dump.accuracy_m is not none %}
      <div><dt>{{ texts.share.accuracy }}</dt><dd>± {{ format_unit(dump.accuracy_m | round(method="ceil"), "length-meter", "short", locale=locale) }}</dd></div>
      {% endif %}
      {% if dump.country_code %}
      <div><dt>{{ texts.share.country }}</dt><dd>{{ locale.territories.get(dump.country_code, dump.country_code) }}</dd></div>
      {% endif %}
      <div><dt>{{ texts.event_kinds.created }}</dt><dd>{{ render_date(dump.created_at) }}</dd></div>
      {% if dump.cleaned_at %}
      <div><dt>{{ texts.event_kinds.cleaned }}</dt><dd>{{ render_date(dump.cleaned_at) }}</dd></div>
      {% endif %}
    </dl>
    <p class="disclaimer">{{ texts.disclaimer }}</p>
  </section>

  <section class="history">
    <h2 class="label">{{ texts.share.history }}</h2>
    <ol class="card">
      {% for event in events %}
      <li>
        <span class="icon-circle {{ event_styles[event.kind] }}">{{ render_icon(event_styles[event.kind]) }}</span>
        <div class="event-text">
          <h3>{{ texts.event_kinds[event.kind] }}</h3>
          <p class="event-byline">{{ render_date(event.created_at) }}{% if event.author_name %} · <bdi>{{ event.author_name }}</bdi>{% endif %}</p>
          {% if event.note and event.kind != "created" %}
          <p class="note" dir="auto">{{ event.note }}</p>
          {% endif %}
        </div>
        {% if event.photos %}
        <div class="thumbnails">
          {% for photo in event.photos %}
          <a href="{{ base_path }}{{ photo.url }}"><img src="{{ base_path }}{{ photo.thumbnail_url }}" alt="{{ texts.share.photo }}" width="52" height="52" loading="lazy"></a>
          {% endfor %}
        </div>
        {% endif %}
      </li>
      {% endfor %}
    </ol>
  </section>
</article>
{% endblock %}

{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_link %}

{% block title %}{{ texts.privacy.title }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{{ base_path }}/static/privacy.css">
  <meta name="description" content="{{ texts.privacy.introduction }}">
{% endblock %}

{% block content %}
{% set email_link = render_link("mailto:" ~ support_email, support_email) %}
<div class="introduction">
  <div class="container">
    <h1>{{ texts.privacy.title }}</h1>
    <p>{{ texts.privacy.introduction }}</p>
  </div>
</div>
<div class="policy container">
  <nav class="contents" aria-label="{{ texts.privacy.title }}">
    {% for name, section in texts.privacy.sections.items() %}
    <a href="#{{ name }}">{{ render_icon(name) }}{{ section.title }}</a>
    {% endfor %}
  </nav>
  <article class="sections">
    <p class="notice card">{{ render_icon("info") }}{{ texts.disclaimer }}</p>
    {% for name, section in texts.privacy.sections.items() %}
    <section class="card" id="{{ name }}">
      <h2><span class="icon-circle">{{ render_icon(name) }}</span>{{ section.title }}</h2>
      <ul>
        {% for statement in section.statements %}
        <li>{{ (statement | escape).format(email=email_link) }}</li>
        {% endfor %}
      </ul>
    </section>
    {% endfor %}
  </article>
</div>
{% endblock %}

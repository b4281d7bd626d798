{% extends "layout.html" %}

{% block title %}{{ texts.not_found.title }}{% endblock %}

{% block content %}
<div class="not-found container">
  <svg viewBox="0 0 200 200" width="200" height="200" aria-hidden="true">
    <circle class="backdrop" cx="100" cy="100" r="96"/>
    <path class="paper" d="m34 156 14-42 36-8 32 8 36-8 14 42-44 10-44-10Z"/>
    <path d="m84 106-6 42m38-34 6 44"/>
    <path class="paper" stroke-dasharray="1 9" d="M100 34a34 34 0 0 0-34 34c0 26 34 60 34 60s34-34 34-60a34 34 0 0 0-34-34Z"/>
    <path d="M90 63a10 10 0 1 1 15 9c-4 2-5 4-5 8m0 10v1"/>
  </svg>
  <h1>{{ texts.not_found.title }}</h1>
  <p>{{ texts.not_found.explanation }}</p>
</div>
{% endblock %}

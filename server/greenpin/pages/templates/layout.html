{% from "macros.html" import render_link %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title %}{% endblock %} · Greenpin</title>
  <link rel="icon" href="{{ base_path }}/static/logo.svg">
  <link rel="stylesheet" href="{{ base_path }}/static/layout.css">
  {% block head %}{% endblock %}
</head>
<body>
  <header class="site-header">
    <div class="container">
      <img src="{{ base_path }}/static/logo.svg" alt="" width="40" height="40">
      <p><strong>Greenpin</strong> {{ texts.tagline }}</p>
    </div>
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer class="site-footer">
    <div class="container">
      <p class="footer-links">
        <a href="{{ base_path }}/privacy?lang={{ language }}">{{ texts.privacy.title }}</a>
        <a href="mailto:{{ support_email }}">{{ texts.contact_support }}</a>
      </p>
      <nav class="languages" aria-label="{{ texts.language }}">
        {% for code, name in language_names.items() %}
        <a href="?lang={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
      <p>
        {{ (texts.border_credit | escape).format(
          source=render_link("https://www.openstreetmap.org/copyright", "OpenStreetMap"),
          license=render_link("https://opendatacommons.org/licenses/odbl/", "ODbL"),
        ) }}
      </p>
    </div>
  </footer>
</body>
</html>

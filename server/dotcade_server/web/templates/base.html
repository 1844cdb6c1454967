{% from "components.html" import icon %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F6F3EC">
  <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#131218">
  <title>{% block title %}{% endblock %} · Dotcade</title>
  <meta property="og:site_name" content="Dotcade">
  <meta property="og:type" content="website">
  {% block metadata %}{% endblock %}
  <link rel="icon" type="image/svg+xml" href="{{ build_static_url('favicon.svg') }}">
  {% for file_name in ["base.css", "list.css", "item.css"] %}
  <link rel="stylesheet" href="{{ build_static_url(file_name) }}">
  {% endfor %}
</head>
<body>
  <header class="site-header">
    <a class="wordmark" href="/" aria-label="Dotcade gallery"><span>DOT</span>CADE</a>
    <form class="search" action="/" role="search">
      {% block search_filters %}{% endblock %}
      <button aria-label="Search">{{ icon("search") }}</button>
      <input type="search" name="q" maxlength="100" placeholder="Search" aria-label="Search the gallery"
             value="{% block search_text %}{% endblock %}">
    </form>
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer class="site-footer">
    <p>Dotcade is a phone app for making retro games in BASIC.</p>
    <p>Everything here is open source: play it, study it and make it your own.</p>
  </footer>
</body>
</html>

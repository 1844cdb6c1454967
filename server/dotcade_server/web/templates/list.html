{% extends "base.html" %}
{% from "components.html" import cartridge, icon, state_view %}
{% set tagline = "Games, tools, art and music made in BASIC. Play any of them, then look inside." %}

{% block title %}{{ "@" ~ query.author if query.author else "Gallery" }}{% endblock %}

{% block metadata %}
<meta name="description" content="{{ tagline }}">
<meta property="og:title" content="{{ self.title() }} · Dotcade">
<meta property="og:description" content="{{ tagline }}">
{% endblock %}

{% block search_text %}{{ query.q }}{% endblock %}

{% block search_filters %}
{% for name in ["tab", "sort", "author"] if query[name] %}
<input type="hidden" name="{{ name }}" value="{{ query[name] }}">
{% endfor %}
{% endblock %}

{% block content %}
<div class="introduction">
  <h1>{{ "Made by @" ~ query.author if query.author else "Gallery" }}</h1>
  <p>{{ tagline }}</p>
</div>

<div class="toolbar">
  <nav class="tabs" aria-label="Category">
    {% for tab, label in [("programs", "Programs"), ("assets", "Assets")] %}
    <a href="{{ build_list_url(query, tab=tab) }}" {% if query.tab == tab %}aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  <nav class="chips" aria-label="Order and filters">
    {% for sort, label, icon_name in [("new", "Newest", "clock"), ("popular", "Popular", "heart")] %}
    <a href="{{ build_list_url(query, sort=sort) }}" {% if query.sort == sort %}aria-current="true"{% endif %}>
      {{ icon(icon_name) }}{{ label }}
    </a>
    {% endfor %}
    {% if query.q %}
    <a href="{{ build_list_url(query, q='') }}" aria-label="Clear the search for {{ query.q }}">
      <bdi>“{{ query.q }}”</bdi>{{ icon("close") }}
    </a>
    {% endif %}
    {% if query.author %}
    <a href="{{ build_list_url(query, author='') }}" aria-label="Show everyone, not only @{{ query.author }}">
      <bdi>@{{ query.author }}</bdi>{{ icon("close") }}
    </a>
    {% endif %}
  </nav>
</div>

{% if page.items %}
<ul class="cartridge-grid">
  {% for item in page.items %}
  <li>{{ cartridge(item) }}</li>
  {% endfor %}
</ul>
{% elif query.q %}
{{ state_view("0 FOUND", "No " ~ query.tab ~ " match", "Try fewer words, or look in the other tab.",
              "Clear search", build_list_url(query, q=""), heading_level=2) }}
{% else %}
{{ state_view("READY", "No " ~ query.tab ~ " here yet", "Whatever is published in the Dotcade app appears here.", heading_level=2) }}
{% endif %}

{% if query.cursor or page.next_cursor %}
<nav class="pagination" aria-label="Pages">
  {% if query.cursor %}<a class="button" href="{{ build_list_url(query) }}">First page</a>{% endif %}
  {% if page.next_cursor %}
  <a class="button primary" rel="next" href="{{ build_list_url(query, cursor=page.next_cursor) }}">Next page{{ icon("arrow") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endblock %}

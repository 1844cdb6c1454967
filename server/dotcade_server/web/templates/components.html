{% macro icon(name) %}
{% set paths = {
  "arrow": "M5 12h14M13 6l6 6-6 6",
  "back": "M15 5l-7 7 7 7",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2",
  "close": "M6 6l12 12M18 6L6 18",
  "download": "M12 4v11M7 10.5l5 5 5-5M5 20h14",
  "heart": "M12 20.5l-7.6-7.7a5.2 5.2 0 0 1 7.6-7 5.2 5.2 0 0 1 7.6 7z",
  "play": "M7 4.5v15L19.5 12z",
  "remix": "M5 4v7a4 4 0 0 0 4 4h10M15 10.5l4.5 4.5-4.5 4.5",
  "search": "M10.5 3.5a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM15.5 15.5L21 21",
} %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}

{% macro kind_tag(kind) %}
<span class="tag">{{ {"game": "Game", "tool": "Tool", "asset": "Asset pack"}[kind] }}</span>
{%- endmacro %}

{% macro date(timestamp) %}
<time datetime="{{ timestamp.isoformat(timespec='seconds') }}">{{ format_date(timestamp) }}</time>
{%- endmacro %}

{% macro statistic(count, singular, plural) %}
<div><dt>{{ singular if count == 1 else plural }}</dt><dd>{{ "{:,}".format(count) }}</dd></div>
{%- endmacro %}

{% macro cartridge(item) %}
<a class="cartridge" href="/gallery/{{ item.id }}">
  <img class="pixel-art" src="{{ item.screenshot_url }}" width="160" height="128" alt="" loading="lazy">
  <h2><bdi>{{ item.title }}</bdi></h2>
  {% if item.kind == "tool" %}{{ kind_tag(item.kind) }}{% endif %}
  <p>
    <span class="handle">@{{ item.owner_handle }}</span>
    <span class="likes" role="img" aria-label="Likes: {{ item.likes }}">{{ icon("heart") }}{{ item.likes }}</span>
  </p>
</a>
{% endmacro %}

{% macro state_view(screen_text, heading, message, action_label=none, action_url=none, heading_level=1) %}
<section class="state-view">
  <div class="cartridge" aria-hidden="true"><div class="blank-screen">{{ screen_text }}</div></div>
  <h{{ heading_level }} class="heading">{{ heading }}</h{{ heading_level }}>
  <p>{{ message }}</p>
  {% if action_label %}<a class="button primary" href="{{ action_url }}">{{ action_label }}</a>{% endif %}
</section>
{% endmacro %}

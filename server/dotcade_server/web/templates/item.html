{% extends "base.html" %}
{% from "components.html" import date, icon, kind_tag, statistic %}
{% set app_url = "dotcade://gallery/" ~ item.id %}
{% set list_url = "/?tab=" ~ ("assets" if item.kind == "asset" else "programs") %}

{% block title %}{{ item.title }} by @{{ item.owner_handle }}{% endblock %}

{% block metadata %}
{% set summary = item.description | truncate(200) or "Play it, read its source and make it your own in Dotcade." %}
<link rel="canonical" href="{{ item.web_url }}">
<meta name="description" content="{{ summary }}">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ summary }}">
<meta property="og:url" content="{{ item.web_url }}">
<meta property="og:image" content="{{ base_url }}/files/{{ item.id }}/preview.png?v={{ item.updated_at.timestamp() | int }}">
<meta property="og:image:alt" content="Screenshot of {{ item.title }}">
<meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block content %}
<a class="back-link" href="{{ list_url }}">{{ icon("back") }}Gallery</a>

<article class="item">
  <div class="handheld">
    <span class="dpad"></span>
    <div class="bezel">
      <img class="pixel-art" src="{{ item.screenshot_url }}" width="160" height="128" alt="Screenshot of {{ item.title }}">
      <p aria-hidden="true">DC-160</p>
    </div>
    <span class="action-buttons" aria-hidden="true"><span>B</span><span>A</span></span>
  </div>

  <div class="about">
    <h1><bdi>{{ item.title }}</bdi></h1>
    <p class="byline">
      <a href="{{ list_url }}&amp;author={{ item.owner_handle }}">@{{ item.owner_handle }}</a>
      {{ date(item.created_at) }}
      {{ kind_tag(item.kind) }}
    </p>
    {% if item.origin %}
    <a class="origin" href="/gallery/{{ item.origin.id }}">
      {{ icon("remix") }}<span>Based on <bdi>{{ item.origin.title }}</bdi> by @{{ item.origin.handle }}</span>
    </a>
    {% endif %}
    {% if item.description %}<p class="user-text" dir="auto">{{ item.description }}</p>{% endif %}
    <dl class="statistics">
      {{ statistic(item.likes, "Like", "Likes") }}
      {{ statistic(item.comment_count, "Comment", "Comments") }}
      {{ statistic(item.remix_count, "Remix", "Remixes") }}
    </dl>
    <div class="actions">
      <a class="button primary" href="{{ app_url }}">{{ icon("play") }}Open in Dotcade</a>
      <a class="button" href="/files/{{ item.id }}/program.dotcade">{{ icon("download") }}Download</a>
    </div>
    <p class="note">To play, like, comment or report, you need the Dotcade app on your phone.</p>
  </div>

  <section class="source" aria-labelledby="source-heading">
    <header>
      <h2 id="source-heading">
        Source
        {% if listing.line_count %}
        · {{ "{:,}".format(listing.line_count) }} {{ "line" if listing.line_count == 1 else "lines" }}
        {% endif %}
      </h2>
      {% if listing.line_count %}<a href="/files/{{ item.id }}/source.txt">Plain text</a>{% endif %}
    </header>
    {% if listing.line_count %}
    <pre class="panel" tabindex="0"><code>{{ listing.markup }}</code></pre>
    {% else %}
    <p class="panel placeholder">There is no code here, only data such as art and sound.</p>
    {% endif %}
    {% if listing.is_truncated %}
    <p class="note">This is the start of a long program. <a href="/files/{{ item.id }}/source.txt">Read all of it.</a></p>
    {% endif %}
  </section>

  <section class="comments" id="comments" aria-labelledby="comments-heading">
    <header><h2 id="comments-heading">Comments</h2></header>
    {% if comments.rows %}
    <ul>
      {% for comment in comments.rows %}
      <li>
        <span class="avatar {{ ['function', 'string', 'number', 'label'][comment.owner_id.int % 4] }}" aria-hidden="true">
          {{ comment.owner_handle[0] | upper }}
        </span>
        <div>
          <p><b>@{{ comment.owner_handle }}</b> {{ date(comment.created_at) }}</p>
          <p class="user-text" dir="auto">{{ comment.body }}</p>
        </div>
      </li>
      {% endfor %}
    </ul>
    {% else %}
    <p class="panel placeholder">No comments yet. Write the first one in the app.</p>
    {% endif %}
    {% if comments.next_cursor %}
    <a class="button" rel="next" href="?cursor={{ comments.next_cursor }}#comments">Older comments</a>
    {% endif %}
  </section>
</article>
{% endblock %}

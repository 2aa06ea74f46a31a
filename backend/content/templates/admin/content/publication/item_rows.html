<table class="content-items">
  <thead>
    <tr>
      <th scope="col">Item</th>
      <th scope="col">Type</th>
      <th scope="col">Language</th>
      <th scope="col">{{ text_heading }}</th>
    </tr>
  </thead>
  <tbody>
    {% for row in rows %}
      <tr>
        <th scope="row">
          {% if row.url %}<a href="{{ row.url }}">{{ row.title }}</a>{% else %}{{ row.title }}{% endif %}
        </th>
        <td>{{ row.item_name|capfirst }}</td>
        <td>{{ row.language }}</td>
        <td>{{ row.text }}</td>
      </tr>
    {% endfor %}
  </tbody>
</table>

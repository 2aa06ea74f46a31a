{% extends "pages/base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<h1>Privacy</h1>
<p>You can use everything in Leeward except the community without an account. There are no adverts and no trackers.</p>
<h2>What stays on your phone</h2>
<p>Your diary, exercises, points, drafts and settings. We never receive them. They leave your phone only when you export or share them yourself.</p>
<h2>What we store if you join the community</h2>
<ul>
  <li>Your e-mail address, to sign you in. Other members never see it.</li>
  <li>Your display name, when you joined and when you accepted the guidelines.</li>
  <li>Your password, if you set one, in a form that cannot be read back.</li>
  <li>Your threads, replies and chat messages. Anyone who signs in can read them, so share only as much about your health as feels right.</li>
  <li>Your reports, the people you block, and moderators' decisions about your posts.</li>
</ul>
<h2>What we see without an account</h2>
<p>When the app fetches content or audio, your IP address reaches our server and may appear in its logs. To limit abuse, we keep a scrambled form of your IP and e-mail address for about a day after a sign-in attempt. Feedback on a chapter is stored without your name or account.</p>
<h2>How long we keep it</h2>
<p>Until you delete it. Deleting a post erases its text. Deleting your account erases your details and the text of all your posts. If you are muted at the time, we keep a scrambled form of your e-mail address until the mute ends. Backups may hold a copy until they are replaced.</p>
<h2>Your rights</h2>
<p>Write to us for a copy of your data, to have it corrected or erased, or to object to its use. You can also complain to your data protection authority.</p>
{% endblock %}

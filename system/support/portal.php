<?php
// A portal guarded by Apereo's phpCAS, which greets whoever the CAS server at CAS_URL vouches for.
require_once 'CAS/source/CAS.php';

$cas = getenv('CAS_URL');
$version = basename($_SERVER['SCRIPT_NAME']) === 'v3' ? CAS_VERSION_3_0 : CAS_VERSION_2_0;
phpCAS::client($version, '127.0.0.1', parse_url($cas, PHP_URL_PORT), '/cas', 'http://' . $_SERVER['HTTP_HOST']);
// phpCAS assumes HTTPS, which the proxy provides in production.
phpCAS::setServerServiceValidateURL($cas . ($version === CAS_VERSION_3_0 ? '/p3' : '') . '/serviceValidate');
phpCAS::setNoCasServerValidation();
phpCAS::setNoClearTicketsFromUrl();

try {
    echo phpCAS::isAuthenticated() ? 'Signed in as ' . phpCAS::getUser() : 'Not signed in';
} catch (CAS_AuthenticationException $refused) {
    echo 'Ticket refused';
}

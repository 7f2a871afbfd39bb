source 'https://rubygems.org'

ruby '>= 3.1'

gem 'cocoapods', '~> 1.16'

# CocoaPods needs these, which newer Rubies leave out of the standard library.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
